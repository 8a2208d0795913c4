from aislemark.feature import Feature
from aislemark.tickets.replication import TICKETS

TICKETS_FEATURE = Feature(collections=[TICKETS])
