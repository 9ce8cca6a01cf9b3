import { createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Grader, Page, Ticket, TicketSummary, Topic } from '../../domain/types.js' */
/** @import { ListSource } from './lists' */
/** @import { Request } from './request' */

/** @type {{summaries: Record<string, TicketSummary | undefined>, threads: Record<string, Ticket | undefined>}} */
const initialState = { summaries: {}, threads: {} };

export const ticketsSlice = createSlice({
  name: 'tickets',
  initialState,
  reducers: {
    ticketReceived(state, /** @type {PayloadAction<Ticket>} */ { payload: ticket }) {
      state.summaries[ticket.id] = ticket;
      state.threads[ticket.id] = ticket;
    },
    ticketsReceived(state, /** @type {PayloadAction<Page<TicketSummary>>} */ { payload }) {
      for (const ticket of payload.items) state.summaries[ticket.id] = ticket;
    },
  },
});

const { ticketReceived, ticketsReceived } = ticketsSlice.actions;

/** @returns {ListSource<TicketSummary>} */
export const ticketList = () => ({
  name: 'tickets',
  path: '/tickets',
  received: ticketsReceived,
  select: (state, id) => state.tickets.summaries[id],
});

/**
 * @param {string} id
 * @returns {Request<Ticket>}
 */
export const readTicket = (id) => ({ path: `/tickets/${id}`, received: ticketReceived });

/**
 * @param {string} path
 * @param {object} [body]
 * @returns {Request<Ticket>}
 */
const ticketCommand = (path, body) => ({ method: 'POST', path, body, received: ticketReceived });

/** @param {{topic: Topic, body: string, tradeId?: string, grader?: Grader, certNumber?: string}} ticket */
export const openTicket = (ticket) => ({ ...ticketCommand('/tickets', ticket), creates: true });

/**
 * @param {string} id
 * @param {{body: string}} message
 */
export const replyToTicket = (id, message) => ({
  ...ticketCommand(`/tickets/${id}/messages`, message),
  creates: true,
});

/** @param {string} id */
export const closeTicket = (id) => ticketCommand(`/tickets/${id}/close`);

/**
 * @param {string} cardId
 * @param {string} ticketId
 */
export const releaseCert = (cardId, ticketId) =>
  ticketCommand(`/cards/${cardId}/release`, { ticketId });
