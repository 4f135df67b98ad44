// Refreshes what a step of a trade changes: its card, stock in the market and matches, and my collection.
import { isAnyOf, type Middleware, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { invalidateTags } from '../api/cache';
import type { ThunkExtra } from '../api/baseApi';
import { generatedApi } from '../api/generated';
import { receiveMessage } from './messages/messagesSlice';

const { createOffer, applyTradeAction, markTradeSent, confirmTradeReceipt } = generatedApi.endpoints;

// A refused action also means that the card on screen is out of date.
const isOwnStep = isAnyOf(
  createOffer.matchFulfilled,
  applyTradeAction.matchFulfilled,
  applyTradeAction.matchRejected,
  markTradeSent.matchFulfilled,
  confirmTradeReceipt.matchFulfilled,
);

export const refreshAfterTradeStep: Middleware<
  object,
  unknown,
  ThunkDispatch<unknown, ThunkExtra, UnknownAction>
> =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action);
    const isAnnouncedStep = receiveMessage.match(action) && action.payload.card?.type === 'trade';
    if (isOwnStep(action)) dispatch(invalidateTags(['thread', 'messages']));
    if (isOwnStep(action) || isAnnouncedStep) {
      dispatch(invalidateTags(['trades', 'market', 'social']));
      void dispatch((_dispatch, _getState, extra) => extra.syncCollection());
    }
    return result;
  };
