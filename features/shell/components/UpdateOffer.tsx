import { Strip } from '@/shared/components/ui/Strip';
import { useUpdate } from '@/shared/updates/useUpdate';

export function UpdateOffer() {
  const { apply } = useUpdate();
  return (
    apply && (
      <Strip
        icon="sparkles-outline"
        tone="calm"
        message="A new version is ready"
        detail="Update"
        onPress={apply}
      />
    )
  );
}
