import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import {
    formatMeters,
    formatStoreDistance,
} from "../../Domain/visits/distanceDisplay";
import { useCurrentPosition } from "./useCurrentPosition";

const StoreLocationCard = ({ store }) => {
    const distance = formatStoreDistance(useCurrentPosition(), store);
    return (
        <Card>
            <RowGroup>
                <ListRow
                    icon="storefront-outline"
                    title={store.addressText || "No address yet"}
                    subtitle={distance && `${distance} away`}
                />
                <ListRow
                    icon="map-marker-radius-outline"
                    title={`Check-in area: ${formatMeters(store.radiusM)}`}
                    subtitle={`Around ${store.lat.toFixed(5)}, ${store.lng.toFixed(5)}`}
                />
            </RowGroup>
        </Card>
    );
};

export default StoreLocationCard;
