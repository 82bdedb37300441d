import type {AppModule} from '../../navigation/types';
import {FileViewerScreen} from './FileViewerScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    FileViewer: {fileKey: string; title: string};
  }
}

export const filesModule: AppModule = {screens: {FileViewer: FileViewerScreen}};
