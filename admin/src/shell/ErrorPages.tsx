import { Button } from '@mantine/core';
import { MapPinOff, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { StateMessage } from '../components/StateMessage';

export function NotFoundPage(): ReactElement {
  return (
    <StateMessage
      icon={MapPinOff}
      title="Page not found"
      description="The link may be incomplete or out of date."
      action={
        <Button component={Link} to="/">
          Open Overview
        </Button>
      }
    />
  );
}

export function UnexpectedErrorPage(): ReactElement {
  return (
    <StateMessage
      icon={TriangleAlert}
      tone="red"
      title="Something went wrong"
      description="Reload the page to continue. Everything you saved is safe."
      action={<Button onClick={() => location.reload()}>Reload</Button>}
    />
  );
}
