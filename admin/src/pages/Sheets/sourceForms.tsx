import {
  FileInput,
  type FileInputProps,
  Progress,
  SimpleGrid,
  Text,
  TextInput,
} from '@mantine/core';
import {
  createSheetSource,
  getSheetSource,
  type SheetRunSummary,
  type SheetSourceCreate,
  type SheetSourceSummary,
  updateSheetSource,
  uploadSheetFile,
} from '@moftah/api-client';
import { FileSpreadsheet } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useNavigate } from 'react-router';

import { closeDialog, DialogForm, openDialog } from '../../components/forms/DialogForm';
import { RemoteSelect } from '../../components/forms/RemoteSelect';
import { type ApiForm, useApiForm } from '../../hooks/useApiForm';
import { useUploadProgress } from '../../hooks/useUploadProgress';
import { buildProjectOptions, developerOptions } from '../../queries/options';
import { getRunPath, isRunActive } from './runs';

const DIALOG_WIDTH = 560;
const MAX_FILE_BYTES = 50 * 1024 * 1024;

type SourceBody = SheetSourceCreate & { file: File };

interface SourceFormProps {
  /** The source to change. Without it, the form creates one. */
  source?: SheetSourceSummary;
  developerId?: string;
}

export function openSourceForm(props: SourceFormProps): void {
  const title = props.source ? 'Edit sheet' : 'Add a sheet by link';
  openDialog(title, <SourceForm {...props} />, DIALOG_WIDTH);
}

export function openUploadForm(props: SourceFormProps): void {
  const title = props.source
    ? `New file for ${props.source.developerName}`
    : 'Add a sheet by upload';
  openDialog(title, <UploadForm {...props} />, DIALOG_WIDTH);
}

function getInitialValues({ source, developerId }: SourceFormProps): ApiForm<SourceBody>['values'] {
  return {
    developerId: source?.developerId ?? developerId ?? null,
    name: source?.name ?? 'Availability',
    projectId: source?.projectId ?? null,
    url: source?.url ?? '',
    file: null,
  };
}

/** Returns a function that closes the dialog and opens a run that the request has started. */
function useOpenRun(): (run: SheetRunSummary | null) => void {
  const navigate = useNavigate();
  return (run) => {
    closeDialog();
    if (run && isRunActive(run)) navigate(getRunPath(run));
  };
}

/** Adds a link, or edits any source. */
function SourceForm(props: SourceFormProps): ReactElement {
  const { source } = props;
  const openRun = useOpenRun();
  const form = useApiForm({
    initialValues: getInitialValues(props),
    validate: ({ url }) => ({ url: source || url?.trim() ? null : 'Paste the link of the sheet.' }),
    sendRequest: (fields: SourceBody) =>
      source ? updateSheetSource(source.id, fields) : createSheetSource(fields),
    fetchRecord: source && (() => getSheetSource(source.id)),
    successMessage: 'Sheet saved',
    onSuccess: ({ latestRun }) => openRun(latestRun),
  });
  return (
    <DialogForm form={form} submitLabel={source ? 'Save' : 'Add and sync'}>
      <SourceFields form={form} isDeveloperFixed={Boolean(source)} />
      <TextInput
        label={source ? 'Link (blank for uploads)' : 'Link'}
        type="url"
        dir="ltr"
        description="A Google Sheets, Drive, Dropbox or direct link that opens without signing in. It is read every 30 minutes."
        {...form.getInputProps('url')}
      />
    </DialogForm>
  );
}

function UploadForm(props: SourceFormProps): ReactElement {
  // Remembering a new source lets a failed upload be retried without creating a second one.
  const [sourceId, setSourceId] = useState(props.source?.id);
  const { uploadedPercent, requestOptions } = useUploadProgress();
  const form = useApiForm({
    initialValues: getInitialValues(props),
    validate: ({ file }) => ({ file: findFileError(file) }),
    sendRequest: async ({ file, ...fields }: SourceBody) => {
      const id = sourceId ?? (await createSheetSource(fields)).id;
      setSourceId(id);
      return uploadSheetFile(id, { file }, requestOptions);
    },
    onSuccess: useOpenRun(),
  });
  return (
    <DialogForm form={form} submitLabel="Upload and review">
      {!sourceId && <SourceFields form={form} />}
      <FileInput
        label="File"
        placeholder="Choose a file"
        description="Excel, OpenDocument, CSV or JSON, up to 50 MB."
        accept=".xlsx,.xlsm,.xls,.ods,.csv,.tsv,.txt,.json"
        leftSection={<FileSpreadsheet size={16} />}
        {...form.getInputProps('file')}
      />
      {form.isSubmitting ? (
        <Progress aria-label="Upload progress" value={uploadedPercent} animated />
      ) : (
        <Text c="dimmed">Members see no change until you apply the import.</Text>
      )}
    </DialogForm>
  );
}

function findFileError(file: FileInputProps['value']): string | null {
  if (!file) return 'Choose a file.';
  return file.size > MAX_FILE_BYTES ? 'This file is larger than 50 MB.' : null;
}

function SourceFields({
  form,
  isDeveloperFixed,
}: {
  form: ApiForm<SourceBody>;
  isDeveloperFixed?: boolean;
}): ReactElement {
  const { developerId } = form.values;
  return (
    <>
      <SimpleGrid cols={2}>
        <RemoteSelect
          label="Developer"
          source={developerOptions}
          data-autofocus
          readOnly={isDeveloperFixed}
          variant={isDeveloperFixed ? 'filled' : 'default'}
          {...form.getInputProps('developerId')}
          onChange={(id) => form.setValues({ developerId: id, projectId: null })}
        />
        <TextInput label="Sheet name" {...form.getInputProps('name')} />
      </SimpleGrid>
      <RemoteSelect
        key={developerId}
        label="Project (optional)"
        description="For a sheet that has no project column."
        clearable
        allowDeselect
        source={buildProjectOptions(developerId)}
        disabled={!developerId}
        {...form.getInputProps('projectId')}
      />
    </>
  );
}
