import { memberScreen } from '@/features/shell';

const ArticleScreen = memberScreen('ArticleScreen');

export default function ChildSafetyArticle() {
  return <ArticleScreen name="childSafety" />;
}
