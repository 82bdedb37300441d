export {ActionBar} from './ActionBar';
export {AppText} from './AppText';
export {Badge, CountBadge} from './Badge';
export {Button, IconButton} from './Button';
export {Card} from './Card';
export {BarRow} from './charts/BarRow';
export {type ChartColumn, ColumnChart} from './charts/ColumnChart';
export {Sparkline} from './charts/Sparkline';
export {StackedBar} from './charts/StackedBar';
export {DetailRow} from './DetailRow';
export {type Option} from './dialogs/OptionSheet';
export {useOverlay} from './dialogs/OverlayProvider';
export {Sheet} from './dialogs/Sheet';
export {useDialogs} from './dialogs/useDialogs';
export {FilePreview, PreviewPlaceholder} from './files/FilePreview';
export {useFileChooser} from './files/useFileChooser';
export {
  ArchivedFilter,
  CompanyFilter,
  FilterBand,
  FilterRow,
  SelectFilter,
} from './filters/FilterBand';
export {getRecentMonths, type Period, PeriodFilter} from './filters/PeriodFilter';
export {SearchBox} from './filters/SearchBox';
export {StatusTabs} from './filters/StatusTabs';
export {AttachmentField} from './form/AttachmentField';
export {CompanyField, CurrencyField, SegmentedField, SelectField} from './form/ChoiceFields';
export {DateField} from './form/DateField';
export {DecimalField, MoneyField} from './form/DecimalField';
export {type FieldProps} from './form/FieldFrame';
export {FieldRow} from './form/FieldRow';
export {FormBody, FormError, FormScreen} from './form/FormScreen';
export {PickerField} from './form/PickerField';
export {CheckboxField} from './form/CheckboxField';
export {RemovableLine} from './form/RemovableLine';
export {DigitsField, PasswordField, TaxIdField, TextField} from './form/TextField';
export {type AppForm, useAppForm, useDiscardConfirmation, useSubmit} from './form/useAppForm';
export {Icon, type IconName} from './Icon';
export {CheckRow} from './lists/CheckRow';
export {LedgerLines, LedgerRow} from './lists/LedgerRow';
export {MenuRow} from './lists/MenuRow';
export {PagedList} from './lists/PagedList';
export {QueuedWriteRows, useQueuedWriteRow} from './lists/QueuedWriteRows';
export {TotalBar} from './lists/TotalBar';
export {Notice} from './Notice';
export {ProgressBar} from './ProgressBar';
export {QueryView} from './QueryView';
export {Screen, ScrollBody} from './Screen';
export {SectionTitle} from './SectionTitle';
export {EmptyState, type EmptyStateProps, ErrorState, LoadingState} from './States';
export {SuccessView} from './SuccessView';
export {Touchable} from './Touchable';
export {useTextWidth} from './useTextWidth';
export {WrapRow} from './WrapRow';
