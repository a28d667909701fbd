import { Share } from 'react-native';

export const canShare = true;

export const shareLink = (text: string, url: string) => Share.share({ message: `${text} ${url}` });
