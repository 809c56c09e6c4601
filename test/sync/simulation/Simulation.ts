import {
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
  isAxiosError,
} from 'axios';

import { changeMemberRole } from '@/api/sharing';
import { addChild } from '@/domain/commands/childCommands';
import { findRecord, listRecords } from '@/domain/library/library';
import type { RecordChange } from '@/domain/recordChange';
import { canEditShelf } from '@/state/sharingDocuments';

import { createRandom, type Random } from '../../../dev/sampleData/createRandom';
import { rejectAsOffline } from '../../../dev/standIns/httpAdapters';
import { loseResponse, replyWithError, runInFlight } from '../support/interceptors';
import { type Interceptor, syncInOrder, TestPhone, type TestServer } from '../support/TestPhone';
import { FamilyModel } from './FamilyModel';
import {
  addRandomBook,
  deleteRandomBook,
  logManyReadings,
  pickUserAction,
  pickWeighted,
  type UserAction,
} from './userActions';

const STEP_COUNT = 70;
const HOUR_MS = 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [0, 0, 0, 3 * 60_000, -HOUR_MS, 48 * HOUR_MS];
/** One seed in this many logs enough readings at once to need paging. */
const BULK_SEED_INTERVAL = 25;

/** An owner and two partners who use one shelf over an unreliable network. */
export class Simulation {
  readonly model = new FamilyModel();
  readonly phones: TestPhone[];
  shelfId = '';
  private readonly random: Random;
  private isNetworkReliable = true;
  /** Requests that timed out on the phone and have not reached the server yet. */
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];
  private readonly syncingPhones = new Set<TestPhone>();

  constructor(
    server: TestServer,
    private readonly seed: number,
  ) {
    this.random = createRandom(seed);
    this.phones = [0, 1, 2].map(() => new TestPhone(server, this.random.createId));
    for (const phone of this.phones) {
      phone.interceptor = (request, forward) => this.sendRequest(phone, request, forward);
    }
  }

  async run(): Promise<void> {
    await this.createFamily();
    this.isNetworkReliable = false;
    const bulkStep = this.seed % BULK_SEED_INTERVAL === 0 ? this.random.getInteger(STEP_COUNT) : -1;
    for (let step = 0; step < STEP_COUNT; step++) {
      const phone = this.random.pickItem(this.phones);
      await (step === bulkStep ? this.runUserAction(phone, logManyReadings) : this.runStep(phone));
    }
    await this.convergePhones();
  }

  private async createFamily(): Promise<void> {
    const [owner, ...partners] = this.phones;
    await this.runUserAction(owner, (context) =>
      addChild(context, { name: 'Hana', birthday: null, accentColor: 'violet', timeZone: 'UTC' }),
    );
    [this.shelfId] = owner.listShelfIds();
    await this.runUserAction(owner, addRandomBook);
    await owner.turnOnSharing();
    for (const partner of partners) await owner.invite(partner, this.shelfId, 'partner');
  }

  private async runStep(phone: TestPhone): Promise<void> {
    const { random } = this;
    // Steps of 0 and 1 ms produce ties between phones.
    const elapsedMs = random.pickItem([0, 0, 1, 1_000, 60_000]);
    this.phones.forEach((other) => other.advanceClock(elapsedMs));
    await pickWeighted<() => unknown>(random, [
      [22, () => this.runUserAction(phone, pickUserAction(random))],
      [12, () => this.syncPhone(phone)],
      [3, () => phone.services.network.setOnline(random.getFraction() < 0.6)],
      [2, () => phone.restart()],
      [2, () => phone.advanceClock(random.pickItem(CLOCK_OFFSETS_MS))],
      [1, () => this.delayedRequests.shift()?.()],
      [1, () => this.changeRole()],
    ])();
  }

  private async runUserAction(phone: TestPhone, action: UserAction): Promise<void> {
    const { shelfId, random, model } = this;
    if (!canEditShelf(phone.snapshot, shelfId)) return;
    const { library } = phone;
    const { changes } = await phone.store.executeCommand(action, { shelfId, random });
    for (const change of changes) {
      const previous = findRecord(library, change.recordType, change.record.id);
      model.recordWrite(this.phones.indexOf(phone), change, previous, phone.services.clock.now);
    }
    if (action !== deleteRandomBook || changes.length === 0) return;
    const entries = [...listRecords(library, 'reading'), ...listRecords(library, 'externalCount')];
    const heldEntries = entries.filter(({ bookId }) => bookId === changes[0].record.id);
    model.recordBookDeletion(heldEntries.map(({ id }) => id));
  }

  private async syncPhone(phone: TestPhone): Promise<void> {
    if (this.syncingPhones.has(phone)) return;
    this.syncingPhones.add(phone);
    const result = await phone.sync.syncNow();
    this.syncingPhones.delete(phone);
    const isInjected = (error: Error) => /^(Network Error|injected)$/.test(error.message);
    if (result.outcome === 'failed' && !isInjected(result.error)) throw result.error;
  }

  private async changeRole(): Promise<void> {
    const [owner, ...partners] = this.phones;
    if (!owner.services.network.isOnline()) return;
    const { userId } = this.random.pickItem(partners);
    const role = this.random.pickItem(['partner', 'supporter'] as const);
    await changeMemberRole(owner.httpClient, { shelfId: this.shelfId, userId, role });
  }

  /** Tells the model which versions reached the server. */
  private observeDeliveries(phone: TestPhone, forward: AxiosAdapter): AxiosAdapter {
    const phoneIndex = this.phones.indexOf(phone);
    return async (request) => {
      const response = await forward(request);
      if (request.url === '/sync') {
        const { changes }: { changes: RecordChange[] } = JSON.parse(request.data);
        this.model.recordDelivery(
          phoneIndex,
          changes.map(({ record }) => record),
        );
      }
      return response;
    };
  }

  private pickInterceptor(phone: TestPhone): Interceptor {
    const { random } = this;
    const otherPhone = random.pickItem(this.phones);
    return pickWeighted<Interceptor>(random, [
      [12, (request, forward) => forward(request)],
      [2, loseResponse],
      [1, replyWithError(503, 'injected')],
      [1, (request, forward) => forward(request).then(() => forward(request))],
      [4, runInFlight(() => this.runUserAction(phone, pickUserAction(random)))],
      [1, runInFlight(() => this.changeRole())],
      [
        2,
        runInFlight(async () => {
          await this.runUserAction(otherPhone, pickUserAction(random));
          await this.syncPhone(otherPhone);
        }),
      ],
      [
        1,
        (request, forward) => {
          this.delayedRequests.push(() => forward(request).catch(() => undefined));
          return rejectAsOffline(request);
        },
      ],
    ]);
  }

  private async sendRequest(
    phone: TestPhone,
    request: InternalAxiosRequestConfig,
    forward: AxiosAdapter,
  ): Promise<AxiosResponse> {
    const send = this.observeDeliveries(phone, forward);
    if (request.url !== '/sync' && request.url !== '/shelves') return send(request);
    const recordRole = (body: unknown) => {
      if (!/"role":"supporter"|"code":"read_only"/.test(String(body))) return;
      this.model.recordReadOnlyResponse(this.phones.indexOf(phone));
    };
    try {
      const response = await (this.isNetworkReliable
        ? send(request)
        : this.pickInterceptor(phone)(request, send));
      recordRole(response.data);
      return response;
    } catch (error) {
      if (isAxiosError(error)) recordRole(error.response?.data);
      throw error;
    }
  }

  private async convergePhones(): Promise<void> {
    this.isNetworkReliable = true;
    for (const sendDelayedRequest of this.delayedRequests) await sendDelayedRequest();
    this.phones.forEach((phone) => phone.services.network.setOnline(true));
    await syncInOrder(...this.phones, ...this.phones);
    for (const phone of this.phones) await phone.restart();
  }
}
