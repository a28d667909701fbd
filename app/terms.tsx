import { memberScreen } from '@/features/shell';

const ArticleScreen = memberScreen('ArticleScreen');

export default function TermsArticle() {
  return <ArticleScreen name="terms" />;
}
