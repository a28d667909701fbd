import { ArticleScreen } from '@/features/legal/components/ArticleScreen';
import { deletion } from '@/features/legal/texts/deletion';

export default function DeletionArticle() {
  return <ArticleScreen article={deletion} />;
}
