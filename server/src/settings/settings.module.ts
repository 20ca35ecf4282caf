import {Module, type DynamicModule} from '@nestjs/common';
import {SETTINGS, type Settings} from './settings.js';

@Module({})
export class SettingsModule {
  static forRoot(settings: Settings): DynamicModule {
    return {
      module: SettingsModule,
      global: true,
      providers: [{provide: SETTINGS, useValue: settings}],
      exports: [SETTINGS],
    };
  }
}
