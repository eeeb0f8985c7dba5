from moftah.core.files import MEGABYTE

MAX_FILE_BYTES = 50 * MEGABYTE
MAX_UNPACKED_BYTES = 500 * MEGABYTE
MAX_ROW_COUNT = 250_000
# The area of the rectangle around a tab's values, empty cells included.
MAX_TAB_CELL_COUNT = 25_000_000
# The length of each list in a run's report. The run's counts are not truncated.
MAX_REPORT_ITEM_COUNT = 500
