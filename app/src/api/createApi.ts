import * as contract from '@tanteo/contract';
import { z } from 'zod';

import type { HttpClient } from './httpClient';

const emptyBodySchema = z.literal('').transform(() => undefined);

export type Api = {
  requestCode(body: contract.CodeRequest): Promise<void>;
  verifyCode(body: contract.VerifyRequest): Promise<contract.VerifyResponse>;
  signOut(): Promise<void>;
  getAccount(): Promise<contract.Account>;
  deleteAccount(): Promise<void>;

  searchClubs(query: contract.ClubSearchQuery): Promise<contract.ClubSearchResponse>;
  getClub(clubId: string): Promise<contract.ClubDetail>;
  getSlotGrid(clubId: string, from?: string): Promise<contract.SlotGrid>;

  createBooking(body: contract.BookingRequest): Promise<contract.Booking>;
  listBookings(): Promise<contract.BookingList>;
  cancelBooking(bookingId: string): Promise<contract.Booking>;

  getManagedClub(): Promise<contract.ManagedClub>;
  updateClub(body: contract.ClubProfile): Promise<contract.ManagedClub>;
  replaceCourts(body: contract.CourtListRequest): Promise<contract.CourtList>;
  replaceSlotTemplates(body: contract.SlotTemplateList): Promise<contract.SlotTemplateList>;
  getClubDay(date?: string): Promise<contract.ClubDay>;
  cancelClubBooking(
    bookingId: string,
    body: contract.ClubCancellationRequest,
  ): Promise<contract.ClubBooking>;
  createBlock(body: contract.BlockRequest): Promise<contract.ClubBooking>;
  deleteBlock(blockId: string): Promise<void>;
  transferClub(body: contract.TransferRequest): Promise<contract.Account>;
};

export function createApi({ sendPublic, sendAuthenticated: send }: HttpClient): Api {
  return {
    requestCode: (data) => sendPublic(emptyBodySchema, { method: 'POST', url: '/auth/code', data }),
    verifyCode: (data) =>
      sendPublic(contract.verifyResponseSchema, { method: 'POST', url: '/auth/verify', data }),
    signOut: () => send(emptyBodySchema, { method: 'POST', url: '/auth/sign-out', data: {} }),
    getAccount: () => send(contract.accountSchema, { url: '/account' }),
    deleteAccount: () => send(emptyBodySchema, { method: 'DELETE', url: '/account' }),

    searchClubs: (params) =>
      sendPublic(contract.clubSearchResponseSchema, { url: '/clubs', params }),
    getClub: (clubId) => sendPublic(contract.clubDetailSchema, { url: `/clubs/${clubId}` }),
    getSlotGrid: (clubId, from) =>
      sendPublic(contract.slotGridSchema, { url: `/clubs/${clubId}/slots`, params: { from } }),

    createBooking: (data) =>
      send(contract.bookingSchema, { method: 'POST', url: '/bookings', data }),
    listBookings: () => send(contract.bookingListSchema, { url: '/bookings' }),
    cancelBooking: (bookingId) =>
      send(contract.bookingSchema, {
        method: 'POST',
        url: `/bookings/${bookingId}/cancel`,
        data: {},
      }),

    getManagedClub: () => send(contract.managedClubSchema, { url: '/club' }),
    updateClub: (data) => send(contract.managedClubSchema, { method: 'PUT', url: '/club', data }),
    replaceCourts: (data) =>
      send(contract.courtListSchema, { method: 'PUT', url: '/courts', data }),
    replaceSlotTemplates: (data) =>
      send(contract.slotTemplateListSchema, { method: 'PUT', url: '/slot-templates', data }),
    getClubDay: (date) => send(contract.clubDaySchema, { url: '/club/bookings', params: { date } }),
    cancelClubBooking: (bookingId, data) =>
      send(contract.clubBookingSchema, {
        method: 'POST',
        url: `/club/bookings/${bookingId}/cancel`,
        data,
      }),
    createBlock: (data) =>
      send(contract.clubBookingSchema, { method: 'POST', url: '/club/blocks', data }),
    deleteBlock: (blockId) =>
      send(emptyBodySchema, { method: 'DELETE', url: `/club/blocks/${blockId}` }),
    transferClub: (data) =>
      send(contract.accountSchema, { method: 'POST', url: '/club/transfer', data }),
  };
}
