import { ArticleScreen, support } from '@/features/legal';

export default function SupportArticle() {
  return <ArticleScreen article={support} />;
}
