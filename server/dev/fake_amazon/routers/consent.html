<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Authorize Tallyport</title>
    <style>
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        background: #f1f3f3;
        color: #0f1111;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      header {
        padding: 16px 24px;
        background: #002f36;
        color: #fff;
        font-weight: 600;
      }
      header small {
        margin-left: 8px;
        color: #b9d6da;
        font-weight: 400;
      }
      form {
        max-width: 480px;
        margin: 24px auto;
        padding: 24px;
        background: #fff;
      }
      h1 {
        margin: 0 0 8px;
        font-size: 24px;
      }
      fieldset {
        margin: 20px 0;
        padding: 0;
        border: 0;
      }
      legend {
        font-weight: 600;
      }
      label {
        display: flex;
        gap: 12px;
        align-items: center;
        margin-top: 8px;
        padding: 12px;
        border: 1px solid #d5d9d9;
        border-radius: 6px;
      }
      button {
        width: 100%;
        min-height: 48px;
        margin-top: 8px;
        border: 1px solid #007185;
        border-radius: 6px;
        background: #fff;
        color: #007185;
        font: inherit;
        font-weight: 600;
      }
      button[value='allow'] {
        background: #007185;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <header>$site <small>Simulated for development</small></header>
    <form method="post">
      <h1>Authorize Tallyport</h1>
      <p>Tallyport asks for access to these parts of your seller account:</p>
      <ul>
        $scopes
      </ul>
      <fieldset>
        <legend>Seller account</legend>
        $accounts
      </fieldset>
      <button name="decision" value="allow">Authorize</button>
      <button name="decision" value="deny">Cancel</button>
    </form>
  </body>
</html>
