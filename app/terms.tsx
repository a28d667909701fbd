import { ArticleScreen } from '@/features/legal/components/ArticleScreen';
import { terms } from '@/features/legal/texts/terms';

export default function TermsArticle() {
  return <ArticleScreen article={terms} />;
}
