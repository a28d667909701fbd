import { memberScreen } from '@/features/shell';

const ArticleScreen = memberScreen('ArticleScreen');

export default function SupportArticle() {
  return <ArticleScreen name="support" />;
}
