import { create } from 'zustand';

export const useConnectivityStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));
