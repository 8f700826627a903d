import { until } from '@waxwing/dev/until';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import type { BrowserPerson } from './people';
import type { BrowserPhone } from './phone';

/** A flag for Chromium that spares a small machine three quarters of the encoding. */
export const SLOW_CAMERA = '--use-fake-device-for-media-stream=fps=5';

/** A tiny picture and unprocessed sound, since one machine does the work of every phone. */
export const captureCheaply = ({ page }: BrowserPhone) =>
  page.evaluate(() => {
    const { mediaDevices } = navigator;
    const record = mediaDevices.getUserMedia.bind(mediaDevices);
    const audio = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
    const video = { width: 96, height: 96 };
    mediaDevices.getUserMedia = (wanted) => record(wanted?.audio ? { audio } : { video });
  });

/** The limit on each connection's video, as Chromium holds it. */
export const videoLimitsOf = (phone: BrowserPhone) =>
  phone.run(({ platform }) =>
    platform.callMedia
      .openConnections()
      .flatMap((connection) => connection.getSenders())
      .filter(({ track }) => track?.kind === 'video')
      .map((sender) => sender.getParameters().encodings[0]?.maxBitrate),
  );

interface Report {
  id: string;
  type: string;
  timestamp: number;
  kind?: string;
  framesDecoded?: number;
  totalAudioEnergy?: number;
  bytesSent?: number;
  packetsSent?: number;
  selectedCandidatePairId?: string;
  localCandidateId?: string;
  relayProtocol?: string;
}

function summarise({ reports, sdp }: { reports: Report[]; sdp: string }) {
  const find = (type: string, kind?: string) =>
    reports.find((report) => report.type === type && report.kind === kind);
  const byId = (id?: string) => reports.find((report) => report.id === id);
  const transport = find('transport');
  return {
    framesDecoded: find('inbound-rtp', 'video')?.framesDecoded ?? 0,
    audioEnergy: find('inbound-rtp', 'audio')?.totalAudioEnergy ?? 0,
    /** Of the candidates that the other side sent. */
    offeredTypes: [...new Set(sdp.match(/(?<= typ )\w+/g))],
    at: transport?.timestamp ?? 0,
    videoBytesSent: find('outbound-rtp', 'video')?.bytesSent ?? 0,
    audioBytesSent: find('outbound-rtp', 'audio')?.bytesSent ?? 0,
    bytesSent: transport?.bytesSent ?? 0,
    packetsSent: transport?.packetsSent ?? 0,
    relayProtocol: byId(byId(transport?.selectedCandidatePairId)?.localCandidateId)?.relayProtocol,
  };
}

/** What Chromium says of each connection that the phone has open. */
export async function flowsOf(phone: BrowserPhone) {
  const connections = await phone.run(({ platform }) =>
    Promise.all(
      platform.callMedia.openConnections().map(async (connection) => {
        const reports: Report[] = [];
        (await connection.getStats()).forEach((report: Report) => reports.push(report));
        return { reports, sdp: connection.remoteDescription?.sdp ?? '' };
      }),
    ),
  );
  return connections.map(summarise);
}

/** Waits until each has decoded new pictures, and new sound that is not silence, from each other. */
export async function allDecode(...people: BrowserPerson[]) {
  await Promise.all(
    people.map(async (person) => {
      const before = await flowsOf(person);
      await until(`${person.nickname} sees and hears everyone`, async () => {
        const moving = (await flowsOf(person)).filter(
          ({ framesDecoded, audioEnergy }, index) =>
            framesDecoded > (before[index]?.framesDecoded ?? 0) &&
            audioEnergy > (before[index]?.audioEnergy ?? 0) + 0.0001,
        );
        return moving.length === people.length - 1;
      });
    }),
  );
}

export const startVideoCall = (phone: BrowserPhone, chat: ConversationRef) =>
  phone.run(({ signedIn }, where) => signedIn().messenger.calls.start(where, 'video'), chat);

export const reaches = ({ page }: BrowserPhone, status: string) =>
  page.waitForFunction(
    (wanted) =>
      window.phone?.signedIn().messenger.calls.current.getState()?.phase.status === wanted,
    status,
    { polling: 50 },
  );

export async function hangUp(phone: BrowserPhone, other: BrowserPhone) {
  await phone.run(({ signedIn }) => signedIn().messenger.calls.hangUp());
  await other.page.waitForFunction(
    () => !window.phone?.signedIn().messenger.calls.current.getState(),
  );
}

/** Founds a group of the owner's contacts without the screens, and waits until all have their seats. */
export async function gatherGroup(owner: BrowserPerson, others: BrowserPerson[], name: string) {
  const id = await owner.run(
    async ({ signedIn }, { title, userIds }) => {
      const { groups } = signedIn().messenger;
      const groupId = await groups.create(title);
      await groups.add(groupId, userIds);
      return groupId;
    },
    { title: name, userIds: others.map(({ userId }) => userId) },
  );
  for (const { run, nickname } of others) {
    await until(`${nickname} has a seat`, () =>
      run(
        async ({ signedIn }, of) => (await signedIn().messenger.groups.get(of))?.state === 'active',
        id,
      ),
    );
  }
  return { kind: 'group', id } as const;
}
