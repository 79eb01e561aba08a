{# Styles are inline, because mail clients drop style sheets. #}
<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 32px 16px; background: #f1f2f6; color: #171717;
    font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, sans-serif">
    <div style="max-width: 420px; margin: 0 auto; padding: 24px; border-radius: 20px;
      background: #ffffff">
      <p style="margin: 0; color: #6d28d9; font-size: 18px; font-weight: 700">Rendita</p>
      <h1 style="margin: 16px 0 12px; font-size: 26px; line-height: 32px">{{ mail.subject }}</h1>
      <p style="margin: 0 0 24px; color: #525252">{{ mail.introduction }}</p>
      <a href="{{ link }}" style="display: block; padding: 14px; border-radius: 26px;
        background: #6d28d9; color: #ffffff; font-weight: 600; text-align: center;
        text-decoration: none">{{ mail.button_label }}</a>
      <p style="margin: 16px 0 0; color: #525252; font-size: 14px; line-height: 20px">
        The link works once, for {{ lifetime_hours }} hour{{ "s" if lifetime_hours > 1 }}.
        If this wasn't you, ignore this email.
      </p>
    </div>
  </body>
</html>
