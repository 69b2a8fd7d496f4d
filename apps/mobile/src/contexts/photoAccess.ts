import { createContext } from 'react';

/** What it takes to read the signed-in account's uploads. */
export type PhotoAccess = { origin: string; accountId: string; token: string };

export const PhotoAccessContext = createContext<PhotoAccess | null>(null);
