import { ArticleScreen } from '@/features/legal/components/ArticleScreen';
import { support } from '@/features/legal/texts/support';

export default function SupportArticle() {
  return <ArticleScreen article={support} />;
}
