export const randomTag = () => crypto.randomUUID().slice(0, 6);
