import { ArticleScreen, privacy } from '@/features/legal';

export default function PrivacyArticle() {
  return <ArticleScreen article={privacy} />;
}
