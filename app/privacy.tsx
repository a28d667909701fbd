import { ArticleScreen } from '@/features/legal/components/ArticleScreen';
import { privacy } from '@/features/legal/texts/privacy';

export default function PrivacyArticle() {
  return <ArticleScreen article={privacy} />;
}
