import type { Coordinates, Locale, Place } from '@kikicho/domain';
import type { ComponentType } from 'react';
import type { SqliteConnection } from '../store/database';

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** JPEG files by ID. No path is stored, since iOS moves the document directory on an update. */
export interface PhotoFiles {
  /** Takes over the temporary file at `sourceUri`. */
  importPhoto(photoId: string, sourceUri: string): Promise<void>;
  writePhoto(photoId: string, jpeg: Uint8Array<ArrayBuffer>): Promise<void>;
  readPhoto(photoId: string): Promise<Uint8Array<ArrayBuffer>>;
  getPhotoUri(photoId: string): Promise<string>;
  listPhotoIds(): Promise<string[]>;
  deletePhoto(photoId: string): Promise<void>;
}

/** The picker is mounted only while it is open. Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  maxDate: string;
  locale: Locale;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export interface PlaceMapProps {
  places: Place[];
  userLocation: Coordinates | null;
  onSelectPlace: (placeId: string) => void;
}

/** What an entry point supplies to the app. */
export interface DeviceAdapters {
  apiUrl: string;
  openConnection: () => Promise<SqliteConnection>;
  createId: () => string;
  tokenStore: TokenStore;
  photoFiles: PhotoFiles;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null where no map is available. The lists work without one. */
  PlaceMap: ComponentType<PlaceMapProps> | null;
  openDirections: (place: Place) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
