import type {AuditEvent} from '../../api/audit';
import type {AppModule} from '../../navigation/types';
import {AuditEventScreen} from './AuditEventScreen';
import {AuditLogScreen} from './AuditLogScreen';
import {HistoryButton, RecordHistoryScreen} from './RecordHistoryScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    AuditLog: undefined;
    /** An event never changes, so the list's copy is current. */
    AuditEvent: {event: AuditEvent};
    RecordHistory: RecordReference;
  }
}

export const auditModule: AppModule = {
  screens: {
    AuditLog: AuditLogScreen,
    AuditEvent: AuditEventScreen,
    RecordHistory: RecordHistoryScreen,
  },
  RecordAction: HistoryButton,
};
