const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const dot = (x: number, y: number) => circle(x, y, 0.4);

const STRIKE = 'M4 4l16 16';
const RING = circle(12, 12, 8.5);
const BELL = 'M4.5 17.5l2-3V10a5.5 5.5 0 0 1 11 0v4.5l2 3zM10 20.5h4';
const MICROPHONE = 'M9 6.5a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5.5 11.5a6.5 6.5 0 0 0 13 0M12 18v3';
const VIDEO = 'M3 6.5h12.5v11H3zM15.5 10.5L21 7.5v9l-5.5-3';
const SHOULDERS = `${circle(9, 8, 3.2)}M2.5 20v-1a5 5 0 0 1 5-5h3a5 5 0 0 1 5 5v1`;

/** Outlines on a 24-point grid. */
export const ICON_PATHS = {
  alert: `${RING}M12 7.5v5${dot(12, 16)}`,
  at: `${circle(12, 12, 3.5)}M15.5 8.5V13a2.5 2.5 0 0 0 5 0v-1a8.5 8.5 0 1 0-3.5 6.9`,
  back: 'M15 5l-7 7 7 7',
  bell: BELL,
  bellOff: BELL + STRIKE,
  block: `${RING}M6 6l12 12`,
  camera: `M3 7.5h4L9 5h6l2 2.5h4V19H3z${circle(12, 13, 3.2)}`,
  chat: 'M4 4.5h16v12H8.5L4 20.5z',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  checks: 'M1.5 12.5L6 17l9.5-9.5M12 16l1 1 9.5-9.5',
  clock: `${RING}M12 7.5V12l3 2`,
  close: 'M6 6l12 12M18 6L6 18',
  coin: 'M12 3l8 9-8 9-8-9zM12 8.5l3 3.5-3 3.5L9 12z',
  copy: 'M8.5 8.5H20V20H8.5zM15.5 5.5V4H4v11.5h1.5',
  crown: 'M3.5 7l4.5 4 4-6.5 4 6.5 4.5-4L19 16H5zM5 19.5h14',
  device: 'M6.5 3h11v18h-11zM10.5 17.5h3',
  down: 'M5 9l7 7 7-7',
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  flag: 'M5.5 21V4H19l-3 4.5 3 4.5H5.5',
  flipCamera: `M4 10a8.2 8.2 0 0 1 15-2.5M19.5 3.5v4h-4M20 14a8.2 8.2 0 0 1-15 2.5M4.5 20.5v-4h4${circle(12, 12, 2.5)}`,
  forward: 'M9 5l7 7-7 7',
  gift: 'M3.5 8h17v4h-17zM5 12v8.5h14V12M12 8v12.5M12 8L9 3.5 6.5 5.5 9 8M12 8l3-4.5 2.5 2L15 8',
  hangUp: 'M2.5 12.5c5-5 14-5 19 0L19.5 16l-4-1.5V12a12 12 0 0 0-7 0v2.5l-4 1.5z',
  image: `M3.5 4.5h17v15h-17zM3.5 16.5L9 11l5 5 2.5-2.5 4 4${circle(15.5, 9, 1.2)}`,
  key: `${circle(8, 15.5, 4.2)}M11 12.5L19.5 4M16.5 7l3 3`,
  link: 'M9.5 14.5l5-5M11 7l2-2a4.2 4.2 0 0 1 6 6l-2 2M13 17l-2 2a4.2 4.2 0 0 1-6-6l2-2',
  lock: 'M5 10.5h14v10H5zM8 10.5v-3a4 4 0 0 1 8 0v3M12 14.5v2',
  mask: 'M2.5 8h19v4a4.5 4.5 0 0 1-8 2.8L12 13.5l-1.5 1.3a4.5 4.5 0 0 1-8-2.8zM6 11.5l2.5.5M18 11.5l-2.5.5',
  microphone: MICROPHONE,
  microphoneOff: MICROPHONE + STRIKE,
  more: dot(12, 5.5) + dot(12, 12) + dot(12, 18.5),
  offline: `M3 9a13 13 0 0 1 18 0M6.3 12.5a8.3 8.3 0 0 1 11.4 0M9.5 16a3.7 3.7 0 0 1 5 0${dot(12, 19.3)}${STRIKE}`,
  outward: 'M6 18L18 6M8.5 6H18v9.5',
  pause: 'M8.5 5v14M15.5 5v14',
  people: `${SHOULDERS}M15.5 5a3.2 3.2 0 0 1 0 6M18.5 14.4a5 5 0 0 1 3 4.6v1`,
  person: `${circle(12, 7.5, 3.5)}M5 20.5v-1a5 5 0 0 1 5-5h4a5 5 0 0 1 5 5v1`,
  personAdd: `${SHOULDERS}M19 7.5v6M16 10.5h6`,
  personRemove: `${SHOULDERS}M16 10.5h6`,
  phone: 'M4 4h4.5L10 8.5l-2 2a12 12 0 0 0 5.5 5.5l2-2 4.5 1.5V20C11 20 4 13 4 4z',
  pin: 'M8 3.5h8M9.5 3.5v6L6 14.5h12l-3.5-5v-6M12 14.5V21',
  play: 'M7.5 4.5l12 7.5-12 7.5z',
  plus: 'M12 4.5v15M4.5 12h15',
  qrCode: 'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h3v3h3v3M20 14v.1M14 20h2',
  reply: 'M9 5.5l-5 5 5 5M4 10.5h10a6 6 0 0 1 6 6V19',
  retry: 'M19.5 13a7.5 7.5 0 1 1-2.2-6.3L20 9.5M20 4.5v5h-5',
  search: `${circle(10.5, 10.5, 6.5)}M15.5 15.5l5 5`,
  send: 'M12 19.5v-15M5.5 11L12 4.5l6.5 6.5',
  shield: 'M12 3l7.5 3v6c0 4-3 7.5-7.5 9-4.5-1.5-7.5-5-7.5-9V6zM9 12l2 2 4-4',
  speaker: 'M3.5 9.5H7L12 5v14l-5-4.5H3.5zM15.5 9a4 4 0 0 1 0 6M18 6a8 8 0 0 1 0 12',
  timer: `${circle(12, 13.5, 7.5)}M12 9.5v4M9.5 2.5h5`,
  trash: 'M4 6.5h16M9 6.5v-3h6v3M6 6.5l1 14h10l1-14M10 10.5v6M14 10.5v6',
  video: VIDEO,
  videoOff: VIDEO + STRIKE,
};

export type IconName = keyof typeof ICON_PATHS;

/** These point along the line of text, so they turn round with it. */
export const DIRECTIONAL_ICONS = new Set<IconName>(['back', 'forward', 'outward', 'reply']);
