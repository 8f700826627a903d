import { MAX_PUBLIC_ID_LENGTH, MIN_PUBLIC_ID_LENGTH } from './limits';

const PREFIX = 'waxwing://id/';
const LINK = new RegExp(`${PREFIX}(\\w{${MIN_PUBLIC_ID_LENGTH},${MAX_PUBLIC_ID_LENGTH}})\\b`, 'i');

export const formatIdLink = (publicId: string) => PREFIX + publicId;

/** Finds the link also inside the sentence that it was shared with. */
export const idInLink = (text: string) => LINK.exec(text)?.[1];
