import { Card, Skeleton, SkeletonGroup } from '../../../components/ui';
import { sizes, spacing } from '../../../theme/tokens';

export default function JobDetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={96} />
      {[0, 1].map((index) => (
        <Card key={index} style={{ gap: spacing.md }}>
          <Skeleton width={72} height={12} />
          <Skeleton width="65%" height={20} />
          <Skeleton width="45%" />
          <Skeleton height={sizes.touchTarget} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
