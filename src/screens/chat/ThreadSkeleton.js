import { Column, Skeleton, SkeletonGroup } from '../../components/ui';

const BUBBLES = [
  { align: 'flex-start', width: '70%', height: 64 },
  { align: 'flex-end', width: '55%', height: 44 },
  { align: 'flex-start', width: '45%', height: 44 },
  { align: 'flex-end', width: '70%', height: 64 },
];

export default function ThreadSkeleton() {
  return (
    <Column flex={1} style={{ justifyContent: 'flex-end' }}>
      <SkeletonGroup>
        {BUBBLES.map(({ align, ...size }, index) => (
          <Column key={index} align={align}>
            <Skeleton {...size} />
          </Column>
        ))}
      </SkeletonGroup>
    </Column>
  );
}
