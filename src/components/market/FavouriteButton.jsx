import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { favouriteToggled, selectIsFavourite } from '../../store/favouritesSlice';
import { formatPairName } from '../../utils/formatPairName';
import { IconButton } from '../IconButton';

export const FavouriteButton = memo(function FavouriteButton({ symbol, size }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const isFavourite = useSelector((state) => selectIsFavourite(state, symbol));
  return (
    <IconButton
      icon={Star}
      size={size}
      color={isFavourite ? 'accent' : 'textMuted'}
      fill={isFavourite ? 'accent' : undefined}
      label={t(isFavourite ? 'markets.favourite.remove' : 'markets.favourite.add', {
        pair: formatPairName(symbol),
      })}
      onPress={() => {
        haptics.trigger('selection');
        dispatch(favouriteToggled(symbol));
      }}
    />
  );
});
