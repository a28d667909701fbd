export { CompletionPost } from './components/CompletionPost';
export { PhotoChooser } from './components/PhotoChooser';
export { PhotoField } from './components/PhotoField';
export { ProofPhoto } from './components/ProofPhoto';
export { type PhotoDraft, usePhotoDraft } from './hooks/usePhotoDraft';
export { loadCamera, type CameraLibrary } from './services/loadLibraries';
