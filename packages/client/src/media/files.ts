/** The app's private folder, which only ever gets ciphertext. Paths are relative, with slashes. */
export interface Files {
  read: (path: string) => Promise<Uint8Array | undefined>;
  /** Makes the folders on the way. Even after a crash, the file is whole or absent. */
  write: (path: string, bytes: Uint8Array) => Promise<void>;
  /** The names directly inside a folder, which need not exist. */
  list: (folder: string) => Promise<string[]>;
  /** Deletes a folder, which need not exist, with all that it holds. */
  remove: (folder: string) => Promise<void>;
}

export interface MessageName {
  conversationId: string;
  id: string;
}

export const ALL_ATTACHMENTS = 'attachments';

export const chatFolder = (conversationId: string) => `${ALL_ATTACHMENTS}/${conversationId}`;

export const messageFolder = ({ conversationId, id }: MessageName) =>
  `${chatFolder(conversationId)}/${id}`;

export const partPath = (message: MessageName, position: number) =>
  `${messageFolder(message)}/${position}`;
