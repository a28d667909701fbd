import { Image } from 'expo-image';

const library = { Image };

export const useImageLibrary = (): typeof library | undefined => library;
