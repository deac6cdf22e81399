import { create } from 'zustand';

/** Unread counts, as the socket last gave them. */
export const useBadges = create(() => ({ messages: 0, notifications: 0 }));
