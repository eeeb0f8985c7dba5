import type { AppUpdateService } from './appUpdates';
import type { ConnectivityService } from './connectivity';
import type { DateTimePickerService } from './dateTimePicker';
import type { LayoutDirectionService } from './layoutDirection';
import type { LinkService } from './links';
import type { DocumentService } from './documents';
import type { PhotoPickerService } from './photoPicker';
import type { PushService } from './push';
import type { TokenStorage } from './tokenStorage';

/** Everything that the app needs from its host. The entry point hands it to `App`. */
export interface AppServices {
  apiUrl: string;
  appUpdates: AppUpdateService;
  connectivity: ConnectivityService;
  dateTimePicker: DateTimePickerService;
  layoutDirection: LayoutDirectionService;
  links: LinkService;
  documents: DocumentService;
  photoPicker: PhotoPickerService;
  push: PushService;
  tokenStorage: TokenStorage;
}
