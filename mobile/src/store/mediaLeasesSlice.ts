import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MediaLease } from '../storage/formats/mediaLeasesFormat';

export const mediaLeasesSlice = createSlice({
  name: 'mediaLeases',
  initialState: (): MediaLease[] => [],
  reducers: {
    mediaLeaseStarted: (leases, action: PayloadAction<MediaLease>) => [...leases, action.payload],
    mediaLeaseEnded: (leases, action: PayloadAction<string>) =>
      leases.filter(lease => lease.id !== action.payload),
  },
});

export const { mediaLeaseStarted, mediaLeaseEnded } = mediaLeasesSlice.actions;
