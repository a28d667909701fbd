import { ArticleScreen, terms } from '@/features/legal';

export default function TermsArticle() {
  return <ArticleScreen article={terms} />;
}
