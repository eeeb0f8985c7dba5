import { Anchor, Button, Image } from '@mantine/core';
import {
  type AdminApplication,
  approveApplication,
  getApplication,
  rejectApplication,
} from '@moftah/api-client';
import type { ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';

import { confirmAction } from '../../components/forms/confirmations';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { PersonDetails } from '../../components/PersonDetails';
import { QueryContent } from '../../components/QueryContent';
import { SplitLayout } from '../../components/SplitLayout';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { formatDateTime } from '../../lib/dates';
import { ReviewStatus } from './ReviewStatus';

export function ApplicationPage(): ReactElement {
  return (
    <QueryContent query={useRouteRecord('applications', getApplication)}>
      {(application) => (
        <Page
          title={application.fullName}
          breadcrumbs={[{ label: 'Applications', path: '/applications' }]}
          badges={<ReviewStatus application={application} />}
          actions={
            application.status === 'pending' && <DecisionButtons application={application} />
          }
        >
          <SplitLayout
            startSpan={5}
            start={
              <PersonDetails
                person={application}
                extraDetails={{
                  Submitted: formatDateTime(application.submittedAt),
                  'Answer due': !application.reviewedAt && formatDateTime(application.reviewDueAt),
                  Reviewed: application.reviewedAt && formatDateTime(application.reviewedAt),
                  'Reason given': application.rejectionReason,
                  Account: application.memberId && (
                    <Anchor component={Link} to={`/members/${application.memberId}`}>
                      Open member
                    </Anchor>
                  ),
                }}
              />
            }
            end={
              <Panel
                title="ID or licence photo"
                actions={
                  <Anchor href={application.docUrl} target="_blank">
                    Open full size
                  </Anchor>
                }
              >
                <Image
                  src={application.docUrl}
                  alt={`Document of ${application.fullName}`}
                  fit="contain"
                  mah="70vh"
                  radius="md"
                  bg="gray.1"
                />
              </Panel>
            }
          />
        </Page>
      )}
    </QueryContent>
  );
}

function DecisionButtons({ application }: { application: AdminApplication }): ReactElement {
  const { id, fullName, email } = application;
  const navigate = useNavigate();
  const showQueue = (): void => void navigate('/applications');

  function confirmRejection(): void {
    confirmAction({
      title: `Reject ${fullName}?`,
      message: `The reason is emailed to ${email}, who can then apply again.`,
      submitLabel: 'Reject',
      successMessage: 'Application rejected',
      isDestructive: true,
      requiresReason: true,
      sendRequest: (rejection) => rejectApplication(id, rejection),
      onSuccess: showQueue,
    });
  }

  function confirmApproval(): void {
    confirmAction({
      title: `Approve ${fullName}?`,
      message: `This creates the member's account and emails an invitation code to ${email}.`,
      submitLabel: 'Approve',
      successMessage: 'Application approved',
      sendRequest: () => approveApplication(id),
      onSuccess: showQueue,
    });
  }

  return (
    <>
      <Button variant="default" onClick={confirmRejection}>
        Reject
      </Button>
      <Button onClick={confirmApproval}>Approve</Button>
    </>
  );
}
