import pLimit from 'p-limit';
import { z } from 'zod';

import { underPrefix } from '@/device/key-value.adapter';
import type { Phone } from '@/device/phone';
import type { StopWatching } from '@/device/signals.adapter';

import { languageChanged } from './language.slice';
import type { PhoneStore } from './phone-store';
import { sessionChanged } from './session.slice';
import { storedValue } from './stored-value';

/** One person's place on the device. Its phone reaches only its own storage, secrets and files. */
export interface Seat {
  number: number;
  phone: Phone;
  store: PhoneStore;
}

/** Kept in both stores, so that after losing either one the app still finds, and wipes, what the other holds. */
const storedSeatCount = storedValue('seats', z.int().min(1));

const isVacant = ({ store }: Seat): boolean => store.getState().session.role === null;

const hasFarewell = ({ store }: Seat): boolean => Boolean(store.getState().session.farewell);

/** The first seat has no prefix, so a phone that was only ever one person's needs no moving. */
function phoneOfSeat(device: Phone, number: number): Phone {
  if (number === 1) return device;
  const prefix = `seat-${number}.`;
  return {
    ...device,
    storage: underPrefix(prefix, device.storage),
    secrets: underPrefix(prefix, device.secrets),
    files: device.files.underPrefix(prefix),
  };
}

/** Everyone who uses this device. Screens are given the current seat alone, and all the others are locked. */
export class Household {
  seats: Seat[] = [];
  /** The seats that someone is signed in to. */
  people: Seat[] = [];
  private currentSeat?: Seat;
  private leftoversMustGo = false;
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly device: Phone,
    private readonly openStore: (phone: Phone, household: Household) => Promise<PhoneStore>,
  ) {}

  /** A vacant one while the device asks who is there. */
  get current(): Seat {
    if (!this.currentSeat) throw new Error('The household is not open');
    return this.currentSeat;
  }

  async open(): Promise<void> {
    const [first, others] = await Promise.all([this.openSeat(1), this.openLaterSeats()]);
    this.seats = [first, ...others];
    this.countPeople();
    const [someone] = this.people;
    this.currentSeat = someone && !this.expectsOthersThan(someone) ? someone : await this.vacantSeat();
  }

  /** Someone who was signed out will come back too, and must find the reason and not another's PIN pad. */
  expectsOthersThan(own: Seat): boolean {
    return this.seats.some((seat) => seat !== own && (!isVacant(seat) || hasFarewell(seat)));
  }

  subscribe = (listener: () => void): StopWatching => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Refuses while someone else is in. Passing through a vacant seat is what closes their screens. */
  enter(seat: Seat): boolean {
    if (isVacant(this.current)) this.show(seat);
    return this.current === seat;
  }

  /** Locks whoever is in, and gives the vacant seat that takes their place. */
  async leave(): Promise<Seat> {
    const vacant = await this.vacantSeat();
    if (!isVacant(this.current)) this.current.store.dispatch(sessionChanged({ locked: true }));
    this.show(vacant);
    return vacant;
  }

  /** Adds one if none suits. */
  vacantSeat(suits: (seat: Seat) => boolean = () => true): Promise<Seat> {
    return this.inTurn(() => this.seats.filter(isVacant).find(suits) ?? this.addSeat());
  }

  /** Call it before signing someone in, so that the next launch opens their seat. */
  async keepSeats(): Promise<void> {
    const { storage, secrets } = this.device;
    const count = this.seats.length;
    if (count > 1) await Promise.all([storage, secrets].map((store) => storedSeatCount.write(store, count)));
  }

  /** What the camera and the recorder hold may be part of anyone's draft, so it goes once no draft is left. */
  async clearLeftovers(): Promise<void> {
    this.leftoversMustGo = this.seats.some(({ store }) => Object.keys(store.getState().drafts).length > 0);
    if (!this.leftoversMustGo) await this.device.files.clearLeftovers();
  }

  private async addSeat(): Promise<Seat> {
    const seat = await this.openSeat(this.seats.length + 1);
    if (this.currentSeat) seat.store.dispatch(languageChanged(this.currentSeat.store.getState().language));
    this.seats = [...this.seats, seat];
    this.announce();
    return seat;
  }

  private async openLaterSeats(): Promise<Seat[]> {
    const { storage, secrets, reportCrash } = this.device;
    const counts = await Promise.all(
      [storage, secrets].map((store) => storedSeatCount.read(store, reportCrash)),
    );
    const length = Math.max(...counts.map((count) => count ?? 1)) - 1;
    return Promise.all(Array.from({ length }, (_, index) => this.openSeat(index + 2)));
  }

  private async openSeat(number: number): Promise<Seat> {
    const phone = phoneOfSeat(this.device, number);
    const seat = { number, phone, store: await this.openStore(phone, this) };
    let hadFarewell = hasFarewell(seat);
    seat.store.subscribe(() => {
      const changed = isVacant(seat) === this.people.includes(seat) || hadFarewell !== hasFarewell(seat);
      hadFarewell = hasFarewell(seat);
      if (changed) this.countPeople();
      if (this.leftoversMustGo) this.clearLeftovers().catch(phone.reportCrash);
    });
    return seat;
  }

  private countPeople(): void {
    this.people = this.seats.filter((seat) => !isVacant(seat));
    this.announce();
  }

  private show(seat: Seat): void {
    this.currentSeat = seat;
    this.announce();
  }

  private announce(): void {
    this.listeners.forEach((listener) => listener());
  }
}
