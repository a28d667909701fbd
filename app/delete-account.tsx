import { ArticleScreen, deletion } from '@/features/legal';

export default function DeletionArticle() {
  return <ArticleScreen article={deletion} />;
}
