export { ArticleScreen, ContactCard } from './components/ArticleScreen';
