import { spacing } from '../../theme/tokens';
import { Card, Row, Skeleton, SkeletonGroup } from '../ui';

export default function JobListSkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={{ gap: spacing.md }}>
          <Row justify="space-between">
            <Skeleton width={80} />
            <Skeleton width={88} height={24} />
          </Row>
          <Skeleton width="70%" height={20} />
          <Skeleton width="85%" height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
