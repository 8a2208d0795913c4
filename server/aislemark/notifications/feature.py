from aislemark.feature import Feature
from aislemark.notifications.replication import NOTIFICATIONS

NOTIFICATIONS_FEATURE = Feature(collections=[NOTIFICATIONS])
