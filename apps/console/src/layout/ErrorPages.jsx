import { Compass, TriangleAlert } from 'lucide-react';
import { useNavigate } from 'react-router';

import { Button, EmptyState } from '../components/ui';

export function NotFoundPage() {
  const navigate = useNavigate();
  return (
    <EmptyState
      icon={Compass}
      tone="neutral"
      title="There is no such page"
      description="The link may be mistyped."
      action={<Button onClick={() => navigate('/')}>Go to the overview</Button>}
    />
  );
}

export function RenderErrorPage() {
  return (
    <EmptyState
      role="alert"
      icon={TriangleAlert}
      tone="rose"
      title="This page stopped working"
      description="Decisions that you confirmed are saved."
      action={<Button onClick={() => window.location.reload()}>Reload</Button>}
    />
  );
}
