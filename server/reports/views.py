from collections.abc import Callable, Iterator, Sequence

from django.http import StreamingHttpResponse
from django.utils import timezone
from django.utils.http import content_disposition_header
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import Member
from core.endpoints import Endpoint
from core.roles import Permission
from core.views import ApiView
from reports import gst_exports, record_exports, serializers, services
from reports.archive import stream_archive
from reports.csv_stream import Row, stream_csv
from reports.date_range import DateRange
from reports.serializers import DateRangeQuerySerializer

CSV_MEDIA_TYPE = "text/csv"


class ReportView(ApiView):
    def build_report_response(self, calculate_report: Callable[[Member, DateRange], services.Record]) -> Response:
        query = self.parse_query()
        return self.build_response({**query, **calculate_report(self.member, DateRange(**query))})


class SalesReportView(ReportView):
    @Endpoint(Permission.REPORTS_READ, query=DateRangeQuerySerializer, response=serializers.SalesReportSerializer)
    def get(self, request: Request) -> Response:
        """Sum the invoices issued and the money collected in the range, without void entries."""
        return self.build_report_response(services.calculate_sales_report)


class PendingPaymentsReportView(ReportView):
    @Endpoint(
        Permission.REPORTS_READ, query=DateRangeQuerySerializer, response=serializers.PendingPaymentsReportSerializer
    )
    def get(self, request: Request) -> Response:
        """List the balances that were unpaid at the end of `to`, however old. `from` does not narrow them."""
        return self.build_report_response(services.calculate_pending_payments_report)


class PurchaseCostsReportView(ReportView):
    @Endpoint(
        Permission.REPORTS_READ, query=DateRangeQuerySerializer, response=serializers.PurchaseCostsReportSerializer
    )
    def get(self, request: Request) -> Response:
        """Sum the range's purchases by vendor, without void ones."""
        return self.build_report_response(services.calculate_purchase_costs_report)


class ProductionReportView(ReportView):
    @Endpoint(Permission.REPORTS_READ, query=DateRangeQuerySerializer, response=serializers.ProductionReportSerializer)
    def get(self, request: Request) -> Response:
        """Return the current workload, and the orders confirmed, finished and delivered in the range."""
        return self.build_report_response(services.calculate_production_report)


class ExportView(ApiView):
    def build_download_response(self, filename: str, chunks: Iterator[bytes]) -> StreamingHttpResponse:
        media_type = self.endpoint.media_type
        return StreamingHttpResponse(
            chunks,
            content_type=f"{media_type}; charset=utf-8" if media_type == CSV_MEDIA_TYPE else media_type,
            headers={"Content-Disposition": content_disposition_header(True, filename), "Cache-Control": "no-store"},
        )

    def build_range_export_response(
        self, name: str, header: Sequence[str], generate_rows: Callable[[Member, DateRange], Iterator[Row]]
    ) -> StreamingHttpResponse:
        date_range = DateRange(**self.parse_query())
        chunks = stream_csv(header, generate_rows(self.member, date_range))
        return self.build_download_response(f"{name}-{date_range.from_}-to-{date_range.to}.csv", chunks)


class ClientsExportView(ExportView):
    @Endpoint(Permission.REPORTS_READ, media_type=CSV_MEDIA_TYPE)
    def get(self, request: Request) -> StreamingHttpResponse:
        """Export every client."""
        chunks = stream_csv(record_exports.CLIENTS_HEADER, record_exports.generate_client_rows(self.member))
        return self.build_download_response(f"clients-{timezone.localdate()}.csv", chunks)


class SalesRegisterExportView(ExportView):
    @Endpoint(Permission.REPORTS_READ, query=DateRangeQuerySerializer, media_type=CSV_MEDIA_TYPE)
    def get(self, request: Request) -> StreamingHttpResponse:
        """Export one row per invoice and GST rate. A void invoice is marked and has no amounts."""
        return self.build_range_export_response(
            "sales-register", gst_exports.SALES_REGISTER_HEADER, gst_exports.generate_sales_register_rows
        )


class HsnSummaryExportView(ExportView):
    @Endpoint(Permission.REPORTS_READ, query=DateRangeQuerySerializer, media_type=CSV_MEDIA_TYPE)
    def get(self, request: Request) -> StreamingHttpResponse:
        """Export one row per HSN or SAC code, unit and GST rate, for registered and unregistered buyers."""
        return self.build_range_export_response(
            "hsn-summary", gst_exports.HSN_SUMMARY_HEADER, gst_exports.generate_hsn_summary_rows
        )


class PaymentsExportView(ExportView):
    @Endpoint(Permission.REPORTS_READ, query=DateRangeQuerySerializer, media_type=CSV_MEDIA_TYPE)
    def get(self, request: Request) -> StreamingHttpResponse:
        """Export payments and refunds, with advances marked."""
        return self.build_range_export_response(
            "payments", record_exports.PAYMENTS_HEADER, record_exports.generate_payment_rows
        )


class PurchasesExportView(ExportView):
    @Endpoint(Permission.REPORTS_READ, query=DateRangeQuerySerializer, media_type=CSV_MEDIA_TYPE)
    def get(self, request: Request) -> StreamingHttpResponse:
        """Export purchases with the vendor's GSTIN and bill number."""
        return self.build_range_export_response(
            "purchases", record_exports.PURCHASES_HEADER, record_exports.generate_purchase_rows
        )


class FullExportView(ExportView):
    @Endpoint(Permission.BOUTIQUE_MANAGE, media_type="application/zip")
    def get(self, request: Request) -> StreamingHttpResponse:
        """Export every record of the boutique as CSV files, with the sketches."""
        return self.build_download_response(f"taanka-{timezone.localdate()}.zip", stream_archive(self.member))
