import { Card, Row, Skeleton, SkeletonGroup } from '../../components/ui';

export default function ProofQueueSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={340} />
      <Card>
        <Skeleton width="50%" height={20} />
        <Skeleton width="65%" height={12} />
        <Row justify="space-between">
          {[0, 1, 2].map((index) => (
            <Skeleton key={index} width="30%" height={44} />
          ))}
        </Row>
      </Card>
      <Skeleton height={56} />
    </SkeletonGroup>
  );
}
