import { memberScreen } from '@/features/shell';

const ArticleScreen = memberScreen('ArticleScreen');

export default function DeletionArticle() {
  return <ArticleScreen name="deletion" />;
}
