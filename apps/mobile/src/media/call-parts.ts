import type { CallMedia, Picture } from '@waxwing/client/calls/media';
import type { ReactNode } from 'react';

export interface VideoProps {
  picture: Picture;
  mirrored?: boolean;
  /** It lies over another video. */
  inset?: boolean;
}

export interface CallParts extends CallMedia {
  /** Plays the ringtone, and answers with the way to stop it. */
  ring: () => () => void;
  /** Covers its parent. */
  Video: (props: VideoProps) => ReactNode;
}
