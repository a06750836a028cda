import { IsTabContext } from '@/components/app/PageFrame';
import { TabNavigator } from '@/components/app/TabNavigator';

export default function TabsLayout() {
  return (
    <IsTabContext value>
      <TabNavigator />
    </IsTabContext>
  );
}
