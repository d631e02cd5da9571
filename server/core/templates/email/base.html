{# Mail clients drop style sheets and ignore CSS layout, so the layout is tables with inline styles. #}<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{% block title %}Taanka{% endblock %}</title>
</head>
<body style="margin: 0; padding: 0; background-color: #FAF6F9;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#FAF6F9">
    <tr>
      <td align="center" style="padding: 24px 12px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
          style="max-width: 520px; table-layout: fixed; word-wrap: break-word; text-align: left;
            font-family: -apple-system, 'Segoe UI', Roboto, 'Noto Sans', Helvetica, Arial, sans-serif;">
          <tr>
            <td bgcolor="#86206F"
              style="padding: 28px 24px 22px; border-radius: 24px 24px 0 0;
                background-image: linear-gradient(135deg, #430D40, #86206F 60%, #AB2F7E);">
              <p style="margin: 0 0 8px; color: #FBE3B0; font-size: 15px; line-height: 21px; font-weight: 700;">
                {% block sender %}Taanka{% endblock %}
              </p>
              <h1 style="margin: 0; padding-bottom: 20px; border-bottom: 2px dashed #F2C265; color: #FFFFFF;
                font-size: 26px; line-height: 34px; font-weight: 800;">{% block heading %}{% endblock %}</h1>
            </td>
          </tr>
          <tr>
            <td bgcolor="#FFFFFF"
              style="padding: 24px; border: 1px solid #EBE1E9; border-top: 0; border-radius: 0 0 24px 24px;
                color: #231021; font-size: 16px; line-height: 24px;">
              {% block content %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td align="center" style="padding: 20px 24px 0; color: #6E5C6C; font-size: 13px; line-height: 19px;">
              {% block footer %}Sent by Taanka, the app that runs your boutique.{% endblock %}
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
