export { ArticleScreen } from './components/ArticleScreen';
export { PublicLinks } from './components/PublicLinks';
export { deletion } from './texts/deletion';
export { privacy } from './texts/privacy';
export { support } from './texts/support';
export { terms } from './texts/terms';
