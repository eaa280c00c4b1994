import type { DeviceServices } from '@/device/types';
import { AppError } from '@/lib/api/errors';

import type { SyncEngine } from './engine';
import type { Attachment, EventDraft, IssueDraft, MediaOwner, NewEntry } from './entries';

/** Puts one user's work into the queue. Each method resolves once the work is stored. */
export class Recorder {
  constructor(
    private readonly engine: SyncEngine,
    private readonly device: Pick<DeviceServices, 'files' | 'createUuid'>,
    private readonly authorId: string,
  ) {}

  /** `attachments` belong to the first event. Others may name one as their signature. */
  async recordEvents(drafts: EventDraft[], attachments: Attachment[] = []): Promise<void> {
    const entries = drafts.map((draft): NewEntry => {
      const stamp = this.createStamp();
      const event = { ...draft, clientId: stamp.id, userId: stamp.authorId, at: stamp.createdAt };
      return { ...stamp, kind: 'event', event, packName: this.findPackName(draft) };
    });
    const ownerId = entries[0]?.id;
    if (ownerId) await this.addEntries(entries, { ownerType: 'event', ownerId }, attachments);
  }

  /** Resolves to the id of the new issue. */
  async recordIssue(draft: IssueDraft, attachments: Attachment[] = []): Promise<string> {
    const stamp = this.createStamp();
    const issue = { ...draft, id: stamp.id, userId: stamp.authorId, at: stamp.createdAt };
    const owner: MediaOwner = { ownerType: 'issue', ownerId: stamp.id };
    await this.addEntries([{ ...stamp, kind: 'issue', issue }], owner, attachments);
    return stamp.id;
  }

  async recordMedia(owner: MediaOwner, attachments: Attachment[]): Promise<void> {
    await this.addEntries([], owner, attachments);
  }

  private async addEntries(
    entries: NewEntry[],
    owner: MediaOwner,
    attachments: Attachment[],
  ): Promise<void> {
    if (!this.engine.status.getState().hasSynced) {
      throw new AppError('read_only', 'No sync has succeeded since launch');
    }
    const mediaEntries = await Promise.all(
      attachments.map((attachment) => this.storeAttachment(attachment, owner)),
    );
    await this.engine.queue.addEntries([...entries, ...mediaEntries]);
    this.engine.requestSync();
  }

  private async storeAttachment(
    { file, ...attachment }: Attachment,
    owner: MediaOwner,
  ): Promise<NewEntry> {
    const fileName = attachment.id + file.name.slice(file.name.lastIndexOf('.'));
    await this.device.files.storeFile(file, fileName).catch((error: unknown) => {
      throw new AppError('storage_failed', `Storing ${fileName} failed: ${String(error)}`);
    });
    const media = { ...attachment, ...owner, fileName };
    return { ...this.createStamp(), id: attachment.id, kind: 'media', media };
  }

  private createStamp(): Pick<NewEntry, 'id' | 'authorId' | 'createdAt'> {
    const createdAt = new Date(this.engine.clock.getCurrentTime()).toISOString();
    return { id: this.device.createUuid(), authorId: this.authorId, createdAt };
  }

  private findPackName(draft: EventDraft): string | null {
    const revisions = this.engine.workingSet.getCollection('templateRevisions');
    const record =
      'newPack' in draft && draft.newPack
        ? revisions.get(draft.newPack.templateRevisionId)
        : this.engine.packs.getState().byBarcode.get(draft.barcode);
    return record?.name ?? null;
  }
}
