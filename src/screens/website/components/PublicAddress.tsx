import {Linking, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCountTitlesQuery, type WebsiteSettings} from '../../../services/api';
import {formatCount} from '../../../utils/text';

export function PublicAddress({settings: {publicUrl, webPublished}}: {settings: WebsiteSettings}) {
  const {files} = useServices();
  const {data: counts} = useCountTitlesQuery();
  const share = useAsyncAction(() => files.shareLink(publicUrl));
  const visit = useAsyncAction(() => Linking.openURL(publicUrl));
  const buttonProps = {variant: 'secondary', className: 'grow', isDisabled: !webPublished} as const;
  return (
    <>
      <View className="gap-3 rounded-control bg-surfaceElevated p-4">
        <View className="flex-row items-center gap-2">
          <Badge tone={webPublished ? 'success' : 'warning'} label={webPublished ? 'Live' : 'Not published'} />
          {counts && (
            <Text variant="footnote" color="textSecondary">
              {formatCount(counts.onWeb, 'title')}
            </Text>
          )}
        </View>
        <Text selectable variant="strong">
          {publicUrl}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Button {...buttonProps} icon="share-variant-outline" label="Share" onPress={share.runAction} />
          <Button {...buttonProps} icon="open-in-new" label="Visit" onPress={visit.runAction} />
        </View>
      </View>
      {counts?.onWeb === 0 && (
        <Banner
          tone="primary"
          icon="bookshelf"
          message="No titles are on the website yet. Choose them in Inventory, under Tools."
        />
      )}
    </>
  );
}
