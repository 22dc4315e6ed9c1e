// Codegen specification of the in-house car dashboard module. State crosses as
// JSON, so that each platform decodes it into its own typed model.

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `stateJson` is a CarDisplayState without `routeCoordinates`. */
  showState(stateJson: string): void;
  /** `coordinatesJson` is an array of CarCoordinate. */
  showRoute(coordinatesJson: string): void;
  /** Starts the `onAction` events. */
  startEvents(): void;
  readonly onAction: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CarDisplay');
