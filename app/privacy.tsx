import { memberScreen } from '@/features/shell';

const ArticleScreen = memberScreen('ArticleScreen');

export default function PrivacyArticle() {
  return <ArticleScreen name="privacy" />;
}
