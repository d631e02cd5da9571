openapi: 3.1.0
info:
  title: Taanka API
  version: 1.0.0
security:
- accessToken: []
paths:
  /appointments:
    get:
      operationId: getAppointments
      description: ''
      tags:
      - appointments
      parameters:
      - name: clientId
        in: query
        required: false
        schema:
          type: string
          format: uuid
      - name: from
        in: query
        required: false
        schema:
          type: string
          description: A date or datetime. Includes an appointment that is under way
            at that time.
      - name: to
        in: query
        required: false
        schema:
          type: string
          description: An inclusive date, or an exclusive datetime.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/Appointment'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: postAppointments
      description: Book an appointment. An overlap with the staff member's scheduled
        ones returns appointment_conflict.
      tags:
      - appointments
      parameters: []
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppointmentInput'
  /appointments/{id}:
    get:
      operationId: getAppointmentsId
      description: ''
      tags:
      - appointments
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: patchAppointmentsId
      description: Edit an appointment. A new time or staff member, or a return to
        scheduled, repeats the overlap check.
      tags:
      - appointments
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppointmentPatch'
  /appointments/{id}/mark-reminded:
    post:
      operationId: postAppointmentsIdMarkReminded
      description: Record that staff sent the reminder themselves. An existing reminderSentAt
        is kept.
      tags:
      - appointments
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/forgot-password:
    post:
      operationId: postAuthForgotPassword
      description: Email a reset code. The response is the same whether or not the
        account exists.
      tags:
      - auth
      parameters: []
      responses:
        '204':
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ForgotPassword'
  /auth/login:
    post:
      operationId: postAuthLogin
      description: ''
      tags:
      - auth
      parameters: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Login'
  /auth/logout:
    post:
      operationId: postAuthLogout
      description: Revoke the session's access and refresh tokens.
      tags:
      - auth
      parameters: []
      responses:
        '204':
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshToken'
  /auth/refresh:
    post:
      operationId: postAuthRefresh
      description: Rotate the tokens. The previous refresh token returns the same
        successor until that successor is used.
      tags:
      - auth
      parameters: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshToken'
  /auth/reset-password:
    post:
      operationId: postAuthResetPassword
      description: Set a password with an emailed code, end the user's sessions and
        start a new one.
      tags:
      - auth
      parameters: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetPassword'
  /auth/signup:
    post:
      operationId: postAuthSignup
      description: Create an account that owns a new boutique or joins one by invite.
      tags:
      - auth
      parameters: []
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Signup'
  /boutique:
    get:
      operationId: getBoutique
      description: ''
      tags:
      - boutique
      parameters: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Boutique'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: patchBoutique
      description: ''
      tags:
      - boutique
      parameters: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Boutique'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BoutiquePatch'
  /boutique/delete:
    post:
      operationId: postBoutiqueDelete
      description: Delete every row and file of the boutique. Its users remain, without
        a membership.
      tags:
      - boutique
      parameters: []
      responses:
        '204':
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BoutiqueDelete'
  /clients:
    get:
      operationId: getClients
      description: ''
      tags:
      - clients
      parameters:
      - name: search
        in: query
        required: false
        schema:
          type: string
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/Client'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: postClients
      description: ''
      tags:
      - clients
      parameters: []
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientInput'
  /clients/{id}:
    get:
      operationId: getClientsId
      description: ''
      tags:
      - clients
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: patchClientsId
      description: ''
      tags:
      - clients
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientPatch'
    delete:
      operationId: deleteClientsId
      description: Erase the client's personal data. Orders and payments stay, and
        issued invoices keep their snapshot.
      tags:
      - clients
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '204':
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /exports/all:
    get:
      operationId: getExportsAll
      description: Export every record of the boutique as CSV files, with the sketches.
      tags:
      - exports
      parameters: []
      responses:
        '200':
          description: Success
          content:
            application/zip:
              schema:
                type: string
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /exports/clients:
    get:
      operationId: getExportsClients
      description: Export every client.
      tags:
      - exports
      parameters: []
      responses:
        '200':
          description: Success
          content:
            text/csv:
              schema:
                type: string
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /exports/hsn-summary:
    get:
      operationId: getExportsHsnSummary
      description: Export one row per HSN or SAC code, unit and GST rate, for registered
        and unregistered buyers.
      tags:
      - exports
      parameters:
      - name: from
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to the first day of the month of `to`.
      - name: to
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to today in India.
      responses:
        '200':
          description: Success
          content:
            text/csv:
              schema:
                type: string
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /exports/payments:
    get:
      operationId: getExportsPayments
      description: Export payments and refunds, with advances marked.
      tags:
      - exports
      parameters:
      - name: from
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to the first day of the month of `to`.
      - name: to
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to today in India.
      responses:
        '200':
          description: Success
          content:
            text/csv:
              schema:
                type: string
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /exports/purchases:
    get:
      operationId: getExportsPurchases
      description: Export purchases with the vendor's GSTIN and bill number.
      tags:
      - exports
      parameters:
      - name: from
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to the first day of the month of `to`.
      - name: to
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to today in India.
      responses:
        '200':
          description: Success
          content:
            text/csv:
              schema:
                type: string
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /exports/sales-register:
    get:
      operationId: getExportsSalesRegister
      description: Export one row per invoice and GST rate. A void invoice is marked
        and has no amounts.
      tags:
      - exports
      parameters:
      - name: from
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to the first day of the month of `to`.
      - name: to
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to today in India.
      responses:
        '200':
          description: Success
          content:
            text/csv:
              schema:
                type: string
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /health:
    get:
      operationId: getHealth
      description: Report that the server accepts requests. The app probes this route
        to detect a connection.
      tags:
      - health
      parameters: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      security: []
  /invites:
    get:
      operationId: getInvites
      description: ''
      tags:
      - invites
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/Invite'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: postInvites
      description: Email a single-use code that is valid for 7 days. It replaces an
        earlier invite to the same address.
      tags:
      - invites
      parameters: []
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteInput'
  /invites/{id}:
    get:
      operationId: getInvitesId
      description: ''
      tags:
      - invites
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteInvitesId
      description: ''
      tags:
      - invites
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '204':
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices:
    get:
      operationId: getInvoices
      description: ''
      tags:
      - invoices
      parameters:
      - name: orderId
        in: query
        required: false
        schema:
          type: string
          format: uuid
      - name: clientId
        in: query
        required: false
        schema:
          type: string
          format: uuid
      - name: status
        in: query
        required: false
        schema:
          type: string
          description: One or more of unpaid, partial, paid, void, with commas.
      - name: search
        in: query
        required: false
        schema:
          type: string
          description: Any part of the invoice number.
      - name: from
        in: query
        required: false
        schema:
          type: string
          format: date
      - name: to
        in: query
        required: false
        schema:
          type: string
          format: date
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/Invoice'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: postInvoices
      description: Issue the order's invoice with the next number. Earlier payments
        on the order count toward it.
      tags:
      - invoices
      parameters: []
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceInput'
  /invoices/{id}:
    get:
      operationId: getInvoicesId
      description: ''
      tags:
      - invoices
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/document:
    get:
      operationId: getInvoicesIdDocument
      description: Render the invoice for A4, with its current payments and balance.
      tags:
      - invoices
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/upi-qr:
    get:
      operationId: getInvoicesIdUpiQr
      description: Return a UPI request for the balance. Fails with 404 no_upi_id
        or 409 nothing_due.
      tags:
      - invoices
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UpiQr'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/void:
    post:
      operationId: postInvoicesIdVoid
      description: Void the invoice. Its number is never reused, and its payments
        stay on the order.
      tags:
      - invoices
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Reason'
  /items:
    get:
      operationId: getItems
      description: ''
      tags:
      - items
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/Item'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: postItems
      description: ''
      tags:
      - items
      parameters: []
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemInput'
  /items/{id}:
    get:
      operationId: getItemsId
      description: ''
      tags:
      - items
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: patchItemsId
      description: Edit the item. Its unit is fixed once it has stock moves or order
        lines.
      tags:
      - items
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemPatch'
  /items/{id}/adjust:
    post:
      operationId: postItemsIdAdjust
      description: Add or remove on-hand stock. Removing more than is available returns
        stock_shortfall.
      tags:
      - items
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemAdjustment'
  /me:
    get:
      operationId: getMe
      description: ''
      tags:
      - me
      parameters: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/delete:
    post:
      operationId: postMeDelete
      description: Delete the login and erase the member's name and email. The boutique's
        records stay.
      tags:
      - me
      parameters: []
      responses:
        '204':
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDelete'
  /me/membership:
    post:
      operationId: postMeMembership
      description: Create or join a boutique, for a user who has no membership.
      tags:
      - me
      parameters: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MembershipInput'
  /me/password:
    post:
      operationId: postMePassword
      description: Change the password and end the user's other sessions.
      tags:
      - me
      parameters: []
      responses:
        '204':
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangePassword'
  /measurement-sets:
    get:
      operationId: getMeasurementSets
      description: ''
      tags:
      - measurement-sets
      parameters:
      - name: clientId
        in: query
        required: false
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/MeasurementSet'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: postMeasurementSets
      description: ''
      tags:
      - measurement-sets
      parameters: []
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeasurementSet'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeasurementSetInput'
  /measurement-sets/{id}:
    get:
      operationId: getMeasurementSetsId
      description: ''
      tags:
      - measurement-sets
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeasurementSet'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: patchMeasurementSetsId
      description: ''
      tags:
      - measurement-sets
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeasurementSet'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeasurementSetPatch'
  /members:
    get:
      operationId: getMembers
      description: ''
      tags:
      - members
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/Member'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /members/{id}:
    get:
      operationId: getMembersId
      description: ''
      tags:
      - members
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: patchMembersId
      description: ''
      tags:
      - members
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberPatch'
    delete:
      operationId: deleteMembersId
      description: Remove the member and unassign their open tasks. The record stays,
        with active set to false.
      tags:
      - members
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '204':
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications:
    get:
      operationId: getNotifications
      description: ''
      tags:
      - notifications
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/Notification'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: postNotifications
      description: Put a message in a colleague's inbox. Their phone receives it with
        its next sync.
      tags:
      - notifications
      parameters: []
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationInput'
  /notifications/{id}:
    get:
      operationId: getNotificationsId
      description: ''
      tags:
      - notifications
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/{id}/read:
    post:
      operationId: postNotificationsIdRead
      description: ''
      tags:
      - notifications
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders:
    get:
      operationId: getOrders
      description: ''
      tags:
      - orders
      parameters:
      - name: status
        in: query
        required: false
        schema:
          type: string
          description: One or more of draft, confirmed, in_production, ready, delivered,
            cancelled, with commas.
      - name: clientId
        in: query
        required: false
        schema:
          type: string
          format: uuid
      - name: number
        in: query
        required: false
        schema:
          type: integer
          maximum: 2147483647
      - name: hasInvoice
        in: query
        required: false
        schema:
          type: boolean
          description: Ignored without invoices.read.
      - name: newestFirst
        in: query
        required: false
        schema:
          type: boolean
          description: Sorts by descending number, not by deadline.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/Order'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: postOrders
      description: Create a draft. pricesIncludeGst defaults to the boutique's setting.
      tags:
      - orders
      parameters: []
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderInput'
  /orders/{id}:
    get:
      operationId: getOrdersId
      description: ''
      tags:
      - orders
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: patchOrdersId
      description: Edit an open order, correct the prices of a delivered one, or keep
        the advance of a cancelled one.
      tags:
      - orders
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderPatch'
  /orders/{id}/cancel:
    post:
      operationId: postOrdersIdCancel
      description: Cancel an order and release its stock. Money paid stays pending
        until it is kept or refunded.
      tags:
      - orders
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderCancel'
  /orders/{id}/confirm:
    post:
      operationId: postOrdersIdConfirm
      description: Reserve the order's stock and create its five tasks.
      tags:
      - orders
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{id}/deliver:
    post:
      operationId: postOrdersIdDeliver
      description: Deliver a confirmed order at any stage, and consume its reserved
        stock.
      tags:
      - orders
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{id}/job-card:
    get:
      operationId: getOrdersIdJobCard
      description: Render the worker's job card for A4. It contains no prices or contact
        details.
      tags:
      - orders
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{id}/replace-link:
    post:
      operationId: postOrdersIdReplaceLink
      description: Issue a new trackingUrl, which revokes the previous one.
      tags:
      - orders
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{id}/sketches:
    post:
      operationId: postOrdersIdSketches
      description: Add a sketch, which is stored as a JPEG without metadata.
      tags:
      - orders
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/SketchInput'
  /orders/{id}/sketches/{sketchId}:
    get:
      operationId: getOrdersIdSketchesSketchid
      description: ''
      tags:
      - orders
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      - name: sketchId
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            image/jpeg:
              schema:
                type: string
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteOrdersIdSketchesSketchid
      description: ''
      tags:
      - orders
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      - name: sketchId
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '204':
          description: Success
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{id}/slip:
    get:
      operationId: getOrdersIdSlip
      description: 'Render the client''s order slip for A4: garment, deadline, advance
        and balance.'
      tags:
      - orders
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payments:
    get:
      operationId: getPayments
      description: ''
      tags:
      - payments
      parameters:
      - name: orderId
        in: query
        required: false
        schema:
          type: string
          format: uuid
      - name: clientId
        in: query
        required: false
        schema:
          type: string
          format: uuid
      - name: from
        in: query
        required: false
        schema:
          type: string
          format: date
      - name: to
        in: query
        required: false
        schema:
          type: string
          format: date
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/Payment'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: postPayments
      description: Record a payment up to the balance, or, with payments.refund, a
        refund up to the net amount paid.
      tags:
      - payments
      parameters: []
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentInput'
  /payments/{id}:
    get:
      operationId: getPaymentsId
      description: ''
      tags:
      - payments
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payments/{id}/void:
    post:
      operationId: postPaymentsIdVoid
      description: Void a mistaken entry, unless that takes the net amount paid below
        0 or above the order's total.
      tags:
      - payments
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Reason'
  /purchases:
    get:
      operationId: getPurchases
      description: ''
      tags:
      - purchases
      parameters:
      - name: vendorId
        in: query
        required: false
        schema:
          type: string
          format: uuid
      - name: from
        in: query
        required: false
        schema:
          type: string
          format: date
      - name: to
        in: query
        required: false
        schema:
          type: string
          format: date
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/Purchase'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: postPurchases
      description: Record a purchase, add its lines to stock and update the items'
        cost prices.
      tags:
      - purchases
      parameters: []
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Purchase'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseInput'
  /purchases/{id}:
    get:
      operationId: getPurchasesId
      description: ''
      tags:
      - purchases
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Purchase'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /purchases/{id}/void:
    post:
      operationId: postPurchasesIdVoid
      description: Reverse the purchase. If its stock is reserved or used, the response
        is stock_shortfall.
      tags:
      - purchases
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Purchase'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Reason'
  /reports/pending-payments:
    get:
      operationId: getReportsPendingPayments
      description: List the balances that were unpaid at the end of `to`, however
        old. `from` does not narrow them.
      tags:
      - reports
      parameters:
      - name: from
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to the first day of the month of `to`.
      - name: to
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to today in India.
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingPaymentsReport'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/production:
    get:
      operationId: getReportsProduction
      description: Return the current workload, and the orders confirmed, finished
        and delivered in the range.
      tags:
      - reports
      parameters:
      - name: from
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to the first day of the month of `to`.
      - name: to
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to today in India.
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductionReport'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/purchase-costs:
    get:
      operationId: getReportsPurchaseCosts
      description: Sum the range's purchases by vendor, without void ones.
      tags:
      - reports
      parameters:
      - name: from
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to the first day of the month of `to`.
      - name: to
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to today in India.
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PurchaseCostsReport'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/sales:
    get:
      operationId: getReportsSales
      description: Sum the invoices issued and the money collected in the range, without
        void entries.
      tags:
      - reports
      parameters:
      - name: from
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to the first day of the month of `to`.
      - name: to
        in: query
        required: false
        schema:
          type: string
          format: date
          description: Inclusive. Defaults to today in India.
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SalesReport'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /stock-moves:
    get:
      operationId: getStockMoves
      description: ''
      tags:
      - stock-moves
      parameters:
      - name: itemId
        in: query
        required: false
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/StockMove'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /stock-moves/{id}:
    get:
      operationId: getStockMovesId
      description: ''
      tags:
      - stock-moves
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockMove'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sync:
    get:
      operationId: getSync
      description: Return a page of the working set, or of the records that changed
        since a cursor.
      tags:
      - sync
      parameters:
      - name: since
        in: query
        required: false
        schema:
          type: string
          description: The previous response's cursor. Omit it to start a snapshot.
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tasks:
    get:
      operationId: getTasks
      description: List tasks. With since, return the complete /sync response, so
        that one cursor serves both routes.
      tags:
      - tasks
      parameters:
      - name: since
        in: query
        required: false
        schema:
          type: string
          description: The previous response's cursor. Omit it to start a snapshot.
      - name: orderId
        in: query
        required: false
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                oneOf:
                - type: object
                  properties:
                    results:
                      type: array
                      items:
                        $ref: '#/components/schemas/Task'
                    next:
                      type:
                      - string
                      - 'null'
                  required:
                  - results
                  - next
                - $ref: '#/components/schemas/SyncPage'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tasks/{id}:
    get:
      operationId: getTasksId
      description: ''
      tags:
      - tasks
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: patchTasksId
      description: ''
      tags:
      - tasks
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskPatch'
  /tasks/{id}/complete:
    post:
      operationId: postTasksIdComplete
      description: Mark a task done. Completing finishing makes the order ready.
      tags:
      - tasks
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tasks/{id}/reopen:
    post:
      operationId: postTasksIdReopen
      description: Return a done task to todo. On a ready order, finishing reopens
        too and production resumes.
      tags:
      - tasks
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskReopen'
  /tasks/{id}/skip:
    post:
      operationId: postTasksIdSkip
      description: Mark a task done without starting production. Finishing cannot
        be skipped.
      tags:
      - tasks
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tasks/{id}/start:
    post:
      operationId: postTasksIdStart
      description: Start a task, unless it is done. A tailor becomes the assignee
        of an unassigned task.
      tags:
      - tasks
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /track/{token}:
    get:
      operationId: getTrackToken
      description: 'Render the customer''s page for an order: progress, deadline,
        next appointment and balance.'
      tags:
      - track
      parameters:
      - name: token
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      security: []
  /track/{token}/invoice:
    get:
      operationId: getTrackTokenInvoice
      description: Render the order's live invoice for the customer.
      tags:
      - track
      parameters:
      - name: token
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      security: []
  /vendors:
    get:
      operationId: getVendors
      description: ''
      tags:
      - vendors
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/Vendor'
                  next:
                    type:
                    - string
                    - 'null'
                required:
                - results
                - next
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: postVendors
      description: ''
      tags:
      - vendors
      parameters: []
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vendor'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VendorInput'
  /vendors/{id}:
    get:
      operationId: getVendorsId
      description: ''
      tags:
      - vendors
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vendor'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: patchVendorsId
      description: ''
      tags:
      - vendors
      parameters:
      - name: id
        in: path
        required: true
        description: ''
        schema:
          type: string
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vendor'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VendorPatch'
components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
  schemas:
    Account:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/User'
        member:
          oneOf:
          - $ref: '#/components/schemas/Member'
          - type: 'null'
        boutique:
          oneOf:
          - $ref: '#/components/schemas/Boutique'
          - type: 'null'
      required:
      - user
      - member
      - boutique
      additionalProperties: false
    AccountDelete:
      type: object
      properties:
        password:
          type: string
      required:
      - password
      additionalProperties: false
    Appointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        clientId:
          type: string
          format: uuid
        orderId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        type:
          enum:
          - fitting
          - trial
          - delivery
          type: string
        start:
          type: string
          format: date-time
        durationMin:
          type: integer
        staffId:
          type: string
          format: uuid
        status:
          enum:
          - scheduled
          - completed
          - cancelled
          - no_show
          type: string
        notes:
          type: string
        reminderSentAt:
          oneOf:
          - type: string
            format: date-time
          - type: 'null'
        isReminderRejected:
          type: boolean
      required:
      - id
      - createdAt
      - clientId
      - orderId
      - type
      - start
      - durationMin
      - staffId
      - status
      additionalProperties: false
    AppointmentInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        orderId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        type:
          enum:
          - fitting
          - trial
          - delivery
          type: string
        start:
          type: string
          format: date-time
        durationMin:
          type: integer
          maximum: 240
          minimum: 15
        staffId:
          type: string
          format: uuid
        notes:
          type: string
      required:
      - clientId
      - type
      - start
      - durationMin
      - staffId
      additionalProperties: false
    AppointmentPatch:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        orderId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        type:
          enum:
          - fitting
          - trial
          - delivery
          type: string
        start:
          type: string
          format: date-time
        durationMin:
          type: integer
          maximum: 240
          minimum: 15
        staffId:
          type: string
          format: uuid
        notes:
          type: string
        status:
          enum:
          - scheduled
          - completed
          - cancelled
          - no_show
          type: string
      required: []
      additionalProperties: false
    AuthResult:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
        member:
          oneOf:
          - $ref: '#/components/schemas/Member'
          - type: 'null'
        boutique:
          oneOf:
          - $ref: '#/components/schemas/Boutique'
          - type: 'null'
      required:
      - accessToken
      - refreshToken
      - user
      - member
      - boutique
      additionalProperties: false
    Boutique:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
        gstin:
          oneOf:
          - type: string
          - type: 'null'
        stateCode:
          enum:
          - '01'
          - '02'
          - '03'
          - '04'
          - '05'
          - '06'
          - '07'
          - '08'
          - '09'
          - '10'
          - '11'
          - '12'
          - '13'
          - '14'
          - '15'
          - '16'
          - '17'
          - '18'
          - '19'
          - '20'
          - '21'
          - '22'
          - '23'
          - '24'
          - '26'
          - '27'
          - '29'
          - '30'
          - '31'
          - '32'
          - '33'
          - '34'
          - '35'
          - '36'
          - '37'
          - '38'
          - '97'
          type: string
        address:
          type: string
        phone:
          oneOf:
          - type: string
          - type: 'null'
        upiId:
          oneOf:
          - type: string
          - type: 'null'
        invoicePrefix:
          type: string
        nextInvoiceNo:
          type: integer
        pricesIncludeGst:
          type: boolean
        reminderLeadHours:
          type: integer
        reminderChannel:
          enum:
          - email
          - whatsapp
          type: string
        isInvoicingHeld:
          type: boolean
      required:
      - id
      - createdAt
      - name
      - stateCode
      - reminderLeadHours
      - reminderChannel
      additionalProperties: false
    BoutiqueDelete:
      type: object
      properties:
        name:
          type: string
          description: The boutique's name, typed as confirmation.
      required:
      - name
      additionalProperties: false
    BoutiqueInput:
      type: object
      properties:
        name:
          type: string
        stateCode:
          enum:
          - '01'
          - '02'
          - '03'
          - '04'
          - '05'
          - '06'
          - '07'
          - '08'
          - '09'
          - '10'
          - '11'
          - '12'
          - '13'
          - '14'
          - '15'
          - '16'
          - '17'
          - '18'
          - '19'
          - '20'
          - '21'
          - '22'
          - '23'
          - '24'
          - '26'
          - '27'
          - '29'
          - '30'
          - '31'
          - '32'
          - '33'
          - '34'
          - '35'
          - '36'
          - '37'
          - '38'
          - '97'
          type: string
        invoicePrefix:
          type: string
        gstin:
          oneOf:
          - type: string
          - type: 'null'
        address:
          type: string
        phone:
          oneOf:
          - type: string
          - type: 'null'
      required:
      - name
      - stateCode
      - invoicePrefix
      additionalProperties: false
    BoutiquePatch:
      type: object
      properties:
        name:
          type: string
        stateCode:
          enum:
          - '01'
          - '02'
          - '03'
          - '04'
          - '05'
          - '06'
          - '07'
          - '08'
          - '09'
          - '10'
          - '11'
          - '12'
          - '13'
          - '14'
          - '15'
          - '16'
          - '17'
          - '18'
          - '19'
          - '20'
          - '21'
          - '22'
          - '23'
          - '24'
          - '26'
          - '27'
          - '29'
          - '30'
          - '31'
          - '32'
          - '33'
          - '34'
          - '35'
          - '36'
          - '37'
          - '38'
          - '97'
          type: string
        invoicePrefix:
          type: string
        gstin:
          oneOf:
          - type: string
          - type: 'null'
        address:
          type: string
        phone:
          oneOf:
          - type: string
          - type: 'null'
        upiId:
          oneOf:
          - type: string
          - type: 'null'
        nextInvoiceNo:
          type: integer
          minimum: 1
          description: Cannot be lowered. Sending it resumes invoicing after a restore.
        pricesIncludeGst:
          type: boolean
        reminderLeadHours:
          type: integer
          maximum: 168
          minimum: 1
        reminderChannel:
          enum:
          - email
          - whatsapp
          type: string
      required: []
      additionalProperties: false
    ChangePassword:
      type: object
      properties:
        currentPassword:
          type: string
        password:
          type: string
      required:
      - currentPassword
      - password
      additionalProperties: false
    Client:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
        phone:
          type: string
        email:
          oneOf:
          - type: string
          - type: 'null'
        stateCode:
          oneOf:
          - enum:
            - '01'
            - '02'
            - '03'
            - '04'
            - '05'
            - '06'
            - '07'
            - '08'
            - '09'
            - '10'
            - '11'
            - '12'
            - '13'
            - '14'
            - '15'
            - '16'
            - '17'
            - '18'
            - '19'
            - '20'
            - '21'
            - '22'
            - '23'
            - '24'
            - '26'
            - '27'
            - '29'
            - '30'
            - '31'
            - '32'
            - '33'
            - '34'
            - '35'
            - '36'
            - '37'
            - '38'
            - '97'
            type: string
          - type: 'null'
        address:
          type: string
        gstin:
          oneOf:
          - type: string
          - type: 'null'
        preferences:
          type: string
        notes:
          type: string
      required:
      - id
      - createdAt
      - name
      additionalProperties: false
    ClientInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        email:
          oneOf:
          - type: string
            format: email
          - type: 'null'
        stateCode:
          oneOf:
          - enum:
            - '01'
            - '02'
            - '03'
            - '04'
            - '05'
            - '06'
            - '07'
            - '08'
            - '09'
            - '10'
            - '11'
            - '12'
            - '13'
            - '14'
            - '15'
            - '16'
            - '17'
            - '18'
            - '19'
            - '20'
            - '21'
            - '22'
            - '23'
            - '24'
            - '26'
            - '27'
            - '29'
            - '30'
            - '31'
            - '32'
            - '33'
            - '34'
            - '35'
            - '36'
            - '37'
            - '38'
            - '97'
            type: string
          - type: 'null'
        address:
          type: string
        gstin:
          oneOf:
          - type: string
          - type: 'null'
        preferences:
          type: string
        notes:
          type: string
      required:
      - name
      - phone
      additionalProperties: false
    ClientPatch:
      type: object
      properties:
        name:
          type: string
        phone:
          type: string
        email:
          oneOf:
          - type: string
            format: email
          - type: 'null'
        stateCode:
          oneOf:
          - enum:
            - '01'
            - '02'
            - '03'
            - '04'
            - '05'
            - '06'
            - '07'
            - '08'
            - '09'
            - '10'
            - '11'
            - '12'
            - '13'
            - '14'
            - '15'
            - '16'
            - '17'
            - '18'
            - '19'
            - '20'
            - '21'
            - '22'
            - '23'
            - '24'
            - '26'
            - '27'
            - '29'
            - '30'
            - '31'
            - '32'
            - '33'
            - '34'
            - '35'
            - '36'
            - '37'
            - '38'
            - '97'
            type: string
          - type: 'null'
        address:
          type: string
        gstin:
          oneOf:
          - type: string
          - type: 'null'
        preferences:
          type: string
        notes:
          type: string
      required: []
      additionalProperties: false
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/FieldError'
        conflict:
          $ref: '#/components/schemas/Appointment'
          description: 'appointment_conflict: the overlapping record.'
        shortfalls:
          type: array
          items:
            $ref: '#/components/schemas/Shortfall'
        balance:
          type: string
          description: 'overpayment: the largest acceptable amount.'
        orderNumbers:
          type: array
          items:
            type: integer
          description: The orders that cause the conflict.
      required:
      - code
      - message
      additionalProperties: false
    FieldError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
      additionalProperties: false
    ForgotPassword:
      type: object
      properties:
        email:
          type: string
          format: email
      required:
      - email
      additionalProperties: false
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
      additionalProperties: false
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        boutiqueId:
          type: string
          format: uuid
        email:
          type: string
        role:
          enum:
          - owner
          - manager
          - tailor
          - accountant
          - frontdesk
          type: string
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - id
      - createdAt
      - boutiqueId
      - email
      - role
      - code
      - expiresAt
      additionalProperties: false
    InviteInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        role:
          enum:
          - owner
          - manager
          - tailor
          - accountant
          - frontdesk
          type: string
      required:
      - email
      - role
      additionalProperties: false
    Invoice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        number:
          type: string
        orderId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        issuedAt:
          type: string
          format: date-time
        issuedBy:
          type: string
          format: uuid
        placeOfSupplyState:
          enum:
          - '01'
          - '02'
          - '03'
          - '04'
          - '05'
          - '06'
          - '07'
          - '08'
          - '09'
          - '10'
          - '11'
          - '12'
          - '13'
          - '14'
          - '15'
          - '16'
          - '17'
          - '18'
          - '19'
          - '20'
          - '21'
          - '22'
          - '23'
          - '24'
          - '26'
          - '27'
          - '29'
          - '30'
          - '31'
          - '32'
          - '33'
          - '34'
          - '35'
          - '36'
          - '37'
          - '38'
          - '97'
          type: string
        seller:
          $ref: '#/components/schemas/InvoiceParty'
        buyer:
          $ref: '#/components/schemas/InvoiceParty'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceLine'
        taxes:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceTax'
          description: One entry per GST rate.
        discount:
          type: string
          format: decimal
        pricesIncludeGst:
          type: boolean
        taxable:
          type: string
          format: decimal
        cgst:
          type: string
          format: decimal
        sgst:
          type: string
          format: decimal
        igst:
          type: string
          format: decimal
        roundOff:
          type: string
          format: decimal
        total:
          type: string
          format: decimal
        balance:
          type: string
          format: decimal
        status:
          enum:
          - unpaid
          - partial
          - paid
          - void
          type: string
        voidedAt:
          oneOf:
          - type: string
            format: date-time
          - type: 'null'
        voidedBy:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        voidReason:
          type: string
      required:
      - id
      - createdAt
      - number
      - orderId
      - clientId
      - issuedAt
      - issuedBy
      - placeOfSupplyState
      - seller
      - buyer
      - lines
      - taxes
      - discount
      - pricesIncludeGst
      - taxable
      - cgst
      - sgst
      - igst
      - roundOff
      - total
      - balance
      - status
      - voidedAt
      - voidedBy
      - voidReason
      additionalProperties: false
    InvoiceInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orderId:
          type: string
          format: uuid
        placeOfSupplyState:
          oneOf:
          - enum:
            - '01'
            - '02'
            - '03'
            - '04'
            - '05'
            - '06'
            - '07'
            - '08'
            - '09'
            - '10'
            - '11'
            - '12'
            - '13'
            - '14'
            - '15'
            - '16'
            - '17'
            - '18'
            - '19'
            - '20'
            - '21'
            - '22'
            - '23'
            - '24'
            - '26'
            - '27'
            - '29'
            - '30'
            - '31'
            - '32'
            - '33'
            - '34'
            - '35'
            - '36'
            - '37'
            - '38'
            - '97'
            type: string
          - type: 'null'
          description: Defaults to the client's state, else the boutique's.
      required:
      - orderId
      additionalProperties: false
    InvoiceLine:
      type: object
      properties:
        description:
          type: string
        hsnSac:
          type: string
        qty:
          type: string
          format: decimal
        unit:
          enum:
          - m
          - pc
          type: string
        unitPrice:
          type: string
          format: decimal
        gstRate:
          enum:
          - 0
          - 5
          - 12
          - 18
          - 28
          type: integer
        taxable:
          type: string
          format: decimal
      required:
      - description
      - hsnSac
      - qty
      - unit
      - unitPrice
      - gstRate
      - taxable
      additionalProperties: false
    InvoiceParty:
      type: object
      properties:
        name:
          type: string
        address:
          type: string
        phone:
          oneOf:
          - type: string
          - type: 'null'
        gstin:
          oneOf:
          - type: string
          - type: 'null'
        stateCode:
          oneOf:
          - enum:
            - '01'
            - '02'
            - '03'
            - '04'
            - '05'
            - '06'
            - '07'
            - '08'
            - '09'
            - '10'
            - '11'
            - '12'
            - '13'
            - '14'
            - '15'
            - '16'
            - '17'
            - '18'
            - '19'
            - '20'
            - '21'
            - '22'
            - '23'
            - '24'
            - '26'
            - '27'
            - '29'
            - '30'
            - '31'
            - '32'
            - '33'
            - '34'
            - '35'
            - '36'
            - '37'
            - '38'
            - '97'
            type: string
          - type: 'null'
      required:
      - name
      - address
      - phone
      - gstin
      - stateCode
      additionalProperties: false
    InvoiceTax:
      type: object
      properties:
        gstRate:
          enum:
          - 0
          - 5
          - 12
          - 18
          - 28
          type: integer
        taxable:
          type: string
          format: decimal
        cgst:
          type: string
          format: decimal
        sgst:
          type: string
          format: decimal
        igst:
          type: string
          format: decimal
      required:
      - gstRate
      - taxable
      - cgst
      - sgst
      - igst
      additionalProperties: false
    Item:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
        category:
          enum:
          - fabric
          - trim
          - readymade
          - other
          type: string
        unit:
          enum:
          - m
          - pc
          type: string
        onHand:
          type: string
          format: decimal
        reserved:
          type: string
          format: decimal
        available:
          type: string
          format: decimal
        lowStockAt:
          type: string
          format: decimal
        costPrice:
          type: string
          format: decimal
        sellPrice:
          type: string
          format: decimal
        hsnSac:
          type: string
        gstRate:
          enum:
          - 0
          - 5
          - 12
          - 18
          - 28
          type: integer
      required:
      - id
      - createdAt
      - name
      - category
      - unit
      - onHand
      - reserved
      - available
      - lowStockAt
      - sellPrice
      - hsnSac
      - gstRate
      additionalProperties: false
    ItemAdjustment:
      type: object
      properties:
        qty:
          type: string
          format: decimal
          description: Added to onHand. A negative value removes stock.
        note:
          type: string
      required:
      - qty
      - note
      additionalProperties: false
    ItemInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        category:
          enum:
          - fabric
          - trim
          - readymade
          - other
          type: string
        unit:
          enum:
          - m
          - pc
          type: string
        lowStockAt:
          type: string
          format: decimal
        costPrice:
          type: string
          format: decimal
        sellPrice:
          type: string
          format: decimal
        hsnSac:
          type: string
        gstRate:
          enum:
          - 0
          - 5
          - 12
          - 18
          - 28
          type: integer
        openingQty:
          type: string
          format: decimal
      required:
      - name
      - category
      - unit
      additionalProperties: false
    ItemPatch:
      type: object
      properties:
        name:
          type: string
        category:
          enum:
          - fabric
          - trim
          - readymade
          - other
          type: string
        unit:
          enum:
          - m
          - pc
          type: string
        lowStockAt:
          type: string
          format: decimal
        costPrice:
          type: string
          format: decimal
        sellPrice:
          type: string
          format: decimal
        hsnSac:
          type: string
        gstRate:
          enum:
          - 0
          - 5
          - 12
          - 18
          - 28
          type: integer
      required: []
      additionalProperties: false
    LateOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        clientName:
          type: string
        garmentType:
          type: string
        deadline:
          type: string
          format: date
        currentStage:
          oneOf:
          - enum:
            - sourcing
            - cutting
            - stitching
            - embroidery
            - finishing
            type: string
          - type: 'null'
      required:
      - id
      - number
      - clientName
      - garmentType
      - deadline
      - currentStage
      additionalProperties: false
    Login:
      type: object
      properties:
        email:
          type: string
          format: email
        password:
          type: string
      required:
      - email
      - password
      additionalProperties: false
    MeasurementBase:
      type: object
      properties:
        unit:
          enum:
          - cm
          - in
          type: string
        values:
          type: object
          additionalProperties:
            type: number
        notes:
          type: string
      required: []
      additionalProperties: false
    MeasurementSet:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        clientId:
          type: string
          format: uuid
        garmentType:
          type: string
        takenAt:
          type: string
          format: date-time
        unit:
          enum:
          - cm
          - in
          type: string
        values:
          type: object
          additionalProperties:
            type: number
        notes:
          type: string
      required:
      - id
      - createdAt
      - clientId
      - garmentType
      - takenAt
      - unit
      - values
      - notes
      additionalProperties: false
    MeasurementSetInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        garmentType:
          type: string
        takenAt:
          type: string
          format: date-time
        unit:
          enum:
          - cm
          - in
          type: string
        values:
          type: object
          additionalProperties:
            type: number
        notes:
          type: string
      required:
      - clientId
      - unit
      - values
      additionalProperties: false
    MeasurementSetPatch:
      type: object
      properties:
        garmentType:
          type: string
        takenAt:
          type: string
          format: date-time
        unit:
          enum:
          - cm
          - in
          type: string
        values:
          type: object
          additionalProperties:
            oneOf:
            - type: number
            - type: 'null'
          description: Merged by key. null removes a key.
        notes:
          type: string
        base:
          $ref: '#/components/schemas/MeasurementBase'
          description: The set as the editor saw it. Overwriting something that has
            changed since returns stale_version.
      required: []
      additionalProperties: false
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        userId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        boutiqueId:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
          description: Sent to the member and to those who manage the team.
        role:
          enum:
          - owner
          - manager
          - tailor
          - accountant
          - frontdesk
          type: string
        active:
          type: boolean
        permissions:
          type: array
          items:
            enum:
            - appointments.read
            - appointments.write
            - clients.read_names
            - clients.read
            - clients.write
            - clients.delete
            - orders.read
            - orders.read_drafts
            - orders.write
            - prices.read
            - tasks.read
            - tasks.move
            - tasks.assign
            - inventory.read
            - inventory.read_cost
            - inventory.add
            - inventory.write
            - purchases.read
            - purchases.write
            - invoices.read
            - invoices.issue
            - invoices.void
            - payments.read
            - payments.record
            - payments.void
            - payments.refund
            - reports.read
            - team.manage
            - boutique.manage
            type: string
      required:
      - id
      - createdAt
      - userId
      - boutiqueId
      - name
      - role
      - active
      - permissions
      additionalProperties: false
    MemberPatch:
      type: object
      properties:
        role:
          enum:
          - owner
          - manager
          - tailor
          - accountant
          - frontdesk
          type: string
      required:
      - role
      additionalProperties: false
    MembershipInput:
      type: object
      properties:
        boutique:
          $ref: '#/components/schemas/BoutiqueInput'
          description: Creates a boutique. Excludes inviteCode.
        inviteCode:
          type: string
          description: Joins a boutique. Excludes boutique.
      required: []
      additionalProperties: false
    MethodTotal:
      type: object
      properties:
        method:
          enum:
          - cash
          - upi
          - card
          - bank
          type: string
        amount:
          type: string
          format: decimal
          description: Negative when refunds exceed payments.
      required:
      - method
      - amount
      additionalProperties: false
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        senderId:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        data:
          type: object
          additionalProperties:
            type: string
        readAt:
          oneOf:
          - type: string
            format: date-time
          - type: 'null'
      required:
      - id
      - createdAt
      - senderId
      - title
      - body
      - data
      - readAt
      additionalProperties: false
    NotificationInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          description: The userId of an active member.
        title:
          type: string
        body:
          type: string
        data:
          type: object
          additionalProperties:
            type: string
          description: orderId links the message to that order.
      required:
      - userId
      - title
      additionalProperties: false
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        number:
          type: integer
        clientId:
          type: string
          format: uuid
        garmentType:
          type: string
        measurementSetId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        designNotes:
          type: string
        sketchUrls:
          type: array
          items:
            type: string
          description: Paths on this server. They need the access token.
        deadline:
          type: string
          format: date
        status:
          enum:
          - draft
          - confirmed
          - in_production
          - ready
          - delivered
          - cancelled
          type: string
        currentStage:
          oneOf:
          - enum:
            - sourcing
            - cutting
            - stitching
            - embroidery
            - finishing
            type: string
          - type: 'null'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLine'
        discount:
          type: string
          format: decimal
        pricesIncludeGst:
          type: boolean
        total:
          type: string
          format: decimal
        paidTotal:
          type: string
          format: decimal
        balance:
          type: string
          format: decimal
          description: Negative when a refund is due.
        invoiceId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
          description: The invoice that is not void.
        advanceDecision:
          oneOf:
          - enum:
            - pending
            - kept
            - refunded
            type: string
          - type: 'null'
        version:
          type: integer
        trackingUrl:
          oneOf:
          - type: string
          - type: 'null'
        createdBy:
          type: string
          format: uuid
        readyAt:
          oneOf:
          - type: string
            format: date-time
          - type: 'null'
        deliveredAt:
          oneOf:
          - type: string
            format: date-time
          - type: 'null'
      required:
      - id
      - createdAt
      - number
      - clientId
      - garmentType
      - measurementSetId
      - designNotes
      - sketchUrls
      - deadline
      - status
      - currentStage
      - lines
      - createdBy
      - readyAt
      - deliveredAt
      additionalProperties: false
    OrderCancel:
      type: object
      properties:
        advanceDecision:
          enum:
          - kept
          type: string
          description: Keeps the money paid. Needs payments.refund.
      required: []
      additionalProperties: false
    OrderInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        garmentType:
          type: string
        measurementSetId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        designNotes:
          type: string
        deadline:
          type: string
          format: date
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLineInput'
        discount:
          type: string
          format: decimal
        pricesIncludeGst:
          type: boolean
        enteredOn:
          type: string
          format: date
          description: The day on which a queued write was entered. The deadline is
            checked against it.
      required:
      - clientId
      - garmentType
      - deadline
      - lines
      additionalProperties: false
    OrderLine:
      type: object
      properties:
        kind:
          enum:
          - service
          - item
          type: string
        itemId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        description:
          type: string
        qty:
          type: string
          format: decimal
        unit:
          enum:
          - m
          - pc
          type: string
        unitPrice:
          type: string
          format: decimal
        hsnSac:
          type: string
        gstRate:
          enum:
          - 0
          - 5
          - 12
          - 18
          - 28
          type: integer
        clientSupplied:
          type: boolean
      required:
      - kind
      - description
      - qty
      - unit
      - clientSupplied
      additionalProperties: false
    OrderLineInput:
      type: object
      properties:
        kind:
          enum:
          - service
          - item
          type: string
        itemId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        description:
          type: string
        qty:
          type: string
          format: decimal
        unit:
          enum:
          - m
          - pc
          type: string
          description: Used only by a line without an item.
        unitPrice:
          type: string
          format: decimal
        hsnSac:
          type: string
        gstRate:
          enum:
          - 0
          - 5
          - 12
          - 18
          - 28
          type: integer
        clientSupplied:
          type: boolean
      required:
      - kind
      - description
      - qty
      - unitPrice
      - gstRate
      additionalProperties: false
    OrderPatch:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        garmentType:
          type: string
        measurementSetId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        designNotes:
          type: string
        deadline:
          type: string
          format: date
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLineInput'
        discount:
          type: string
          format: decimal
        pricesIncludeGst:
          type: boolean
        enteredOn:
          type: string
          format: date
          description: The day on which a queued write was entered. The deadline is
            checked against it.
        advanceDecision:
          enum:
          - kept
          type: string
          description: Keeps the money paid. Needs payments.refund.
        baseVersion:
          type: integer
          minimum: 1
          description: The version that the editor saw. Checked with lines, discount
            and pricesIncludeGst.
      required: []
      additionalProperties: false
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
        invoiceId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        kind:
          enum:
          - payment
          - refund
          type: string
        amount:
          type: string
          format: decimal
        method:
          enum:
          - cash
          - upi
          - card
          - bank
          type: string
        at:
          type: string
          format: date
        isAdvance:
          type: boolean
        recordedBy:
          type: string
          format: uuid
        voidedAt:
          oneOf:
          - type: string
            format: date-time
          - type: 'null'
        voidedBy:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        voidReason:
          type: string
      required:
      - id
      - createdAt
      - orderId
      - invoiceId
      - kind
      - amount
      - method
      - at
      - isAdvance
      - recordedBy
      - voidedAt
      - voidedBy
      - voidReason
      additionalProperties: false
    PaymentInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orderId:
          type: string
          format: uuid
        kind:
          enum:
          - payment
          - refund
          type: string
          description: Defaults to payment.
        amount:
          type: string
          format: decimal
        method:
          enum:
          - cash
          - upi
          - card
          - bank
          type: string
        at:
          type: string
          format: date
          description: Today in India time, or earlier.
      required:
      - orderId
      - amount
      - method
      - at
      additionalProperties: false
    PendingClient:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        name:
          type: string
        total:
          type: string
          format: decimal
        invoicedTotal:
          type: string
          format: decimal
        uninvoicedTotal:
          type: string
          format: decimal
        orders:
          type: array
          items:
            $ref: '#/components/schemas/PendingOrder'
      required:
      - clientId
      - name
      - total
      - invoicedTotal
      - uninvoicedTotal
      - orders
      additionalProperties: false
    PendingOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        garmentType:
          type: string
        balance:
          type: string
          format: decimal
        isInvoiced:
          type: boolean
      required:
      - id
      - number
      - garmentType
      - balance
      - isInvoiced
      additionalProperties: false
    PendingPaymentsReport:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        total:
          type: string
          format: decimal
        invoicedTotal:
          type: string
          format: decimal
        uninvoicedTotal:
          type: string
          format: decimal
        rows:
          type: array
          items:
            $ref: '#/components/schemas/PendingClient'
          description: Largest total first.
      required:
      - from
      - to
      - total
      - invoicedTotal
      - uninvoicedTotal
      - rows
      additionalProperties: false
    ProductionReport:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        stages:
          type: array
          items:
            $ref: '#/components/schemas/StageCount'
          description: 'Now: every stage, in sequence.'
        readyCount:
          type: integer
          description: 'Now: ready and not delivered.'
        lateOrders:
          type: array
          items:
            $ref: '#/components/schemas/LateOrder'
          description: 'Now: past the deadline and not ready, oldest first.'
        confirmedCount:
          type: integer
          description: Confirmed in the range.
        deliveredCount:
          type: integer
          description: Delivered in the range.
        readyOnTimeCount:
          type: integer
          description: Became ready in the range, by the deadline.
        readyLateCount:
          type: integer
          description: Became ready in the range, after the deadline.
      required:
      - from
      - to
      - stages
      - readyCount
      - lateOrders
      - confirmedCount
      - deliveredCount
      - readyOnTimeCount
      - readyLateCount
      additionalProperties: false
    Purchase:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        vendorId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        billNumber:
          type: string
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PurchaseLine'
        cost:
          type: string
          format: decimal
          description: total before GST.
        total:
          type: string
          format: decimal
        createdBy:
          type: string
          format: uuid
        voidedAt:
          oneOf:
          - type: string
            format: date-time
          - type: 'null'
        voidedBy:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        voidReason:
          type: string
      required:
      - id
      - createdAt
      - vendorId
      - date
      - billNumber
      - lines
      - cost
      - total
      - createdBy
      - voidedAt
      - voidedBy
      - voidReason
      additionalProperties: false
    PurchaseCostsReport:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        total:
          type: string
          format: decimal
        cost:
          type: string
          format: decimal
          description: total before GST.
        rows:
          type: array
          items:
            $ref: '#/components/schemas/VendorCost'
          description: Largest total first.
      required:
      - from
      - to
      - total
      - cost
      - rows
      additionalProperties: false
    PurchaseInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        vendorId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        billNumber:
          type: string
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PurchaseLineInput'
      required:
      - vendorId
      - date
      - lines
      additionalProperties: false
    PurchaseLine:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
        unitCost:
          type: string
          format: decimal
        gstRate:
          enum:
          - 0
          - 5
          - 12
          - 18
          - 28
          type: integer
      required:
      - itemId
      - qty
      - unitCost
      - gstRate
      additionalProperties: false
    PurchaseLineInput:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
        unitCost:
          type: string
          format: decimal
          description: Before GST.
        gstRate:
          enum:
          - 0
          - 5
          - 12
          - 18
          - 28
          type: integer
      required:
      - itemId
      - qty
      - unitCost
      additionalProperties: false
    Reason:
      type: object
      properties:
        reason:
          type: string
      required:
      - reason
      additionalProperties: false
    RefreshToken:
      type: object
      properties:
        refreshToken:
          type: string
      required:
      - refreshToken
      additionalProperties: false
    ResetPassword:
      type: object
      properties:
        email:
          type: string
          format: email
        code:
          type: string
        password:
          type: string
      required:
      - email
      - code
      - password
      additionalProperties: false
    SalesPoint:
      type: object
      properties:
        date:
          type: string
          format: date
          description: The day, or the first day of the month.
        invoiced:
          type: string
          format: decimal
        collected:
          type: string
          format: decimal
      required:
      - date
      - invoiced
      - collected
      additionalProperties: false
    SalesReport:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        invoicedTotal:
          type: string
          format: decimal
        collectedTotal:
          type: string
          format: decimal
          description: Payments minus refunds.
        invoiceCount:
          type: integer
        taxTotal:
          type: string
          format: decimal
        interval:
          enum:
          - day
          - month
          type: string
          description: day for a range of up to 31 days.
        series:
          type: array
          items:
            $ref: '#/components/schemas/SalesPoint'
          description: One point per interval, without gaps.
        collectedByMethod:
          type: array
          items:
            $ref: '#/components/schemas/MethodTotal'
          description: Every method, largest amount first.
      required:
      - from
      - to
      - invoicedTotal
      - collectedTotal
      - invoiceCount
      - taxTotal
      - interval
      - series
      - collectedByMethod
      additionalProperties: false
    Shortfall:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        requiredQty:
          type: string
          format: decimal
        availableQty:
          type: string
          format: decimal
      required:
      - itemId
      - requiredQty
      - availableQty
      additionalProperties: false
    Signup:
      type: object
      properties:
        boutique:
          $ref: '#/components/schemas/BoutiqueInput'
          description: Creates a boutique. Excludes inviteCode.
        inviteCode:
          type: string
          description: Joins a boutique. Excludes boutique.
        name:
          type: string
        email:
          type: string
          format: email
        password:
          type: string
      required:
      - name
      - email
      - password
      additionalProperties: false
    SketchInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
          description: A JPEG, PNG or WebP image.
      required:
      - file
      additionalProperties: false
    StageCount:
      type: object
      properties:
        stage:
          enum:
          - sourcing
          - cutting
          - stitching
          - embroidery
          - finishing
          type: string
        orderCount:
          type: integer
      required:
      - stage
      - orderCount
      additionalProperties: false
    StockMove:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        itemId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          description: Signed. Reserve and release change reserved, and consume changes
            it and onHand.
        reason:
          enum:
          - purchase
          - reserve
          - release
          - consume
          - adjust
          type: string
        refId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
          description: The order or purchase that caused the move.
        orderNumber:
          oneOf:
          - type: integer
          - type: 'null'
        note:
          type: string
        at:
          type: string
          format: date-time
        by:
          type: string
          format: uuid
      required:
      - id
      - createdAt
      - itemId
      - qty
      - reason
      - refId
      - orderNumber
      - note
      - at
      - by
      additionalProperties: false
    SyncPage:
      type: object
      properties:
        records:
          $ref: '#/components/schemas/SyncRecords'
        deleted:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
              format: uuid
          description: By resource, the ids of records that were deleted or are no
            longer visible.
        cursor:
          type: string
        hasMore:
          type: boolean
        reset:
          type: boolean
          description: This page starts a snapshot, which replaces the cache when
            complete.
        snapshotSize:
          oneOf:
          - type: integer
          - type: 'null'
          description: The snapshot's record count, on the first of several pages.
      required:
      - records
      - deleted
      - cursor
      - hasMore
      - reset
      - snapshotSize
      additionalProperties: false
    SyncRecords:
      type: object
      properties:
        boutiques:
          type: array
          items:
            $ref: '#/components/schemas/Boutique'
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        invites:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
        clients:
          type: array
          items:
            $ref: '#/components/schemas/Client'
        measurementSets:
          type: array
          items:
            $ref: '#/components/schemas/MeasurementSet'
        items:
          type: array
          items:
            $ref: '#/components/schemas/Item'
        vendors:
          type: array
          items:
            $ref: '#/components/schemas/Vendor'
        orders:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        invoices:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        appointments:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        purchases:
          type: array
          items:
            $ref: '#/components/schemas/Purchase'
        notifications:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required: []
      additionalProperties: false
    Task:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
        stage:
          enum:
          - sourcing
          - cutting
          - stitching
          - embroidery
          - finishing
          type: string
        assigneeId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        dueDate:
          oneOf:
          - type: string
            format: date
          - type: 'null'
        status:
          enum:
          - todo
          - started
          - done
          type: string
        isSkipped:
          type: boolean
        note:
          type: string
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - createdAt
      - orderId
      - stage
      - assigneeId
      - dueDate
      - status
      - isSkipped
      - note
      - updatedAt
      additionalProperties: false
    TaskPatch:
      type: object
      properties:
        assigneeId:
          oneOf:
          - type: string
            format: uuid
          - type: 'null'
        dueDate:
          oneOf:
          - type: string
            format: date
          - type: 'null'
      required: []
      additionalProperties: false
    TaskReopen:
      type: object
      properties:
        note:
          type: string
      required: []
      additionalProperties: false
    Tokens:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
      additionalProperties: false
    UpiQr:
      type: object
      properties:
        upiId:
          type: string
        uri:
          type: string
          description: The upi://pay link for the balance.
        qrDataUri:
          type: string
          description: The QR code of uri, as a PNG data URI.
      required:
      - upiId
      - uri
      - qrDataUri
      additionalProperties: false
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
      required:
      - id
      - name
      - email
      additionalProperties: false
    Vendor:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
        phone:
          oneOf:
          - type: string
          - type: 'null'
        gstin:
          oneOf:
          - type: string
          - type: 'null'
        notes:
          type: string
        totalSpent:
          type: string
          format: decimal
        totalCost:
          type: string
          format: decimal
          description: totalSpent before GST.
      required:
      - id
      - createdAt
      - name
      - phone
      - gstin
      - notes
      - totalSpent
      - totalCost
      additionalProperties: false
    VendorCost:
      type: object
      properties:
        vendorId:
          type: string
          format: uuid
        name:
          type: string
        purchaseCount:
          type: integer
        total:
          type: string
          format: decimal
        cost:
          type: string
          format: decimal
          description: total before GST.
      required:
      - vendorId
      - name
      - purchaseCount
      - total
      - cost
      additionalProperties: false
    VendorInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          oneOf:
          - type: string
          - type: 'null'
        gstin:
          oneOf:
          - type: string
          - type: 'null'
        notes:
          type: string
      required:
      - name
      additionalProperties: false
    VendorPatch:
      type: object
      properties:
        name:
          type: string
        phone:
          oneOf:
          - type: string
          - type: 'null'
        gstin:
          oneOf:
          - type: string
          - type: 'null'
        notes:
          type: string
      required: []
      additionalProperties: false
